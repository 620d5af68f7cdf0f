import {
  chooseBackupFile,
  downloadFile,
} from '../../../test/browser/backupFiles';
import { stallAtWrite } from '../../../test/browser/stallAtWrite';

async function pressAndWait(app, label, expectedText) {
  await app.press(label);
  await app.waitForText(expectedText);
}

async function saveBackup(app) {
  const file = await downloadFile(app, 'Back up');
  await app.press('Done');
  return file;
}

/** Backs up, then empties the phone and changes its currency, as on a new phone. */
async function openBackupOnNewPhone(app) {
  const file = await saveBackup(app);
  await app.callService('backup.deleteAllData');
  await app.callService('settings.update', { currency: 'EUR' });
  await chooseBackupFile(app, file);
  await app.waitForText('Add what’s missing');
}

const STATES = {
  main: app => app.waitForText('Review schedule'),
  privacy: app => app.page.getByText(/^Saykeep \d/).scrollIntoViewIfNeeded(),
  'reminder-time': app =>
    pressAndWait(app, 'Default reminder time, 9:00 AM', '8:00 AM'),
  appearance: app => pressAndWait(app, 'Appearance, Automatic', 'Dark'),
  async 'backup-progress'(app) {
    await stallAtWrite(app, 6);
    await pressAndWait(app, 'Back up', 'Backing up');
  },
  'backup-saved': app => pressAndWait(app, 'Back up', 'Backup saved'),
  async 'backup-photos-missing'(app) {
    await app.callService('fileSystem.deletePath', '/app/documents/photos');
    await pressAndWait(app, 'Back up', 'Backup saved');
  },
  async 'backup-failed'(app) {
    await app.callService('fileSystem.setFreeBytes', 0);
    await pressAndWait(app, 'Back up', 'No backup was saved');
  },
  'restore-summary': openBackupOnNewPhone,
  async 'restore-progress'(app) {
    await openBackupOnNewPhone(app);
    await stallAtWrite(app, 4);
    await pressAndWait(app, 'Add what’s missing', 'Restoring');
  },
  async 'restore-done'(app) {
    await openBackupOnNewPhone(app);
    await pressAndWait(app, 'Add what’s missing', 'Backup restored');
  },
  async 'restore-nothing-new'(app) {
    await chooseBackupFile(app, await saveBackup(app));
    await pressAndWait(app, 'Add what’s missing', 'Nothing to add');
  },
  async 'restore-refused'(app) {
    await chooseBackupFile(app, Buffer.from('not a zip file'));
    await app.waitForText('Nothing was restored');
  },
  export: app => pressAndWait(app, 'Export', 'Ledger'),
  delete: app => pressAndWait(app, 'Delete all data', 'Delete all data?'),
  async 'delete-failed'(app) {
    await app.press('Delete all data');
    await app.callService('writeFaults.fillDisk');
    await pressAndWait(
      app,
      'Delete everything',
      'Your phone is out of storage. Free some space and try again.',
    );
  },
  async deleted(app) {
    await app.press('Delete all data');
    await pressAndWait(app, 'Delete everything', 'All data deleted');
  },
};

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = Object.entries(STATES).map(
  ([stateName, showState]) => ({
    name: `settings-${stateName}`,
    hasSampleNotes: true,
    async run(app) {
      await app.press('Settings');
      await showState(app);
    },
  }),
);
