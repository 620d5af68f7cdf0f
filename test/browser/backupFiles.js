import fs from 'fs';

/** Presses a control of Settings that saves a file, and resolves with the downloaded bytes. */
export async function downloadFile(app, label) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press(label),
  ]);
  return fs.readFileSync(await download.path());
}

/** Presses Restore, and gives the browser's file chooser a file with the contents of `buffer`. */
export async function chooseBackupFile(app, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Restore'),
  ]);
  await chooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
}
