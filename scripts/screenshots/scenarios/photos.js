import { stallAtWrite } from '../../../test/browser/stallAtWrite';
import {
  getNewestNote,
  LIST_NOTE,
  createSampleNoteScenario,
  pressControls,
  VET_NOTE,
} from '../noteScenarioSteps';

async function takePhoto(app, pickerStatus) {
  await app.callService('photoPicker.setStatus', pickerStatus);
  await pressControls(app, 'Add photo', 'Take a photo');
}

async function stallPhotoCopy(app) {
  await stallAtWrite(app, 0);
  await takePhoto(app, 'picked');
  await app.getControl('Add photo').getByRole('progressbar').waitFor();
}

async function deleteFirstPhotoFile(app) {
  const { photos } = await getNewestNote(app);
  await app.callService('photos.deleteFiles', [photos[0]]);
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  createSampleNoteScenario('photo-source-menu', VET_NOTE, app =>
    app.press('Add photo'),
  ),
  createSampleNoteScenario('photo-adding', VET_NOTE, stallPhotoCopy),
  createSampleNoteScenario('photo-adding-first', LIST_NOTE, stallPhotoCopy),
  createSampleNoteScenario('photo-viewer', VET_NOTE, app =>
    app.press('Open photo 1'),
  ),
  createSampleNoteScenario('photo-delete-confirmation', VET_NOTE, app =>
    pressControls(app, 'Open photo 2', 'Delete'),
  ),
  createSampleNoteScenario('photo-permission-denied', VET_NOTE, app =>
    takePhoto(app, 'cameraDenied'),
  ),
  createSampleNoteScenario('photo-copy-failed', VET_NOTE, app =>
    takePhoto(app, 'missingFile'),
  ),
  createSampleNoteScenario('photo-limit-reached', VET_NOTE, async app => {
    await app.callService('photoPicker.setSelectionCount', 8);
    await pressControls(app, 'Add photo', 'Choose from your photos');
    await app.waitForText('10 of 10');
    await app.press('Add photo');
  }),
  {
    ...createSampleNoteScenario('photo-missing-thumbnail', VET_NOTE),
    prepare: deleteFirstPhotoFile,
  },
  {
    ...createSampleNoteScenario('photo-missing-viewer', VET_NOTE, app =>
      app.press('Open photo 1'),
    ),
    prepare: deleteFirstPhotoFile,
  },
];
