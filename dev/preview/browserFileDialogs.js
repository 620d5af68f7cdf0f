/** @type {import('../fakes/createFakeDocumentPicker').FileDialogs} */
export const browserFileDialogs = {
  async openFile() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.zip',
    });
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files.item(0);
    return file && new Uint8Array(await file.arrayBuffer());
  },

  async saveFile({ name, mimeType, bytes }) {
    const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href: url,
      download: name,
    }).click();
    URL.revokeObjectURL(url);
    return true;
  },
};
