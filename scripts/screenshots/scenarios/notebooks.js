import {
  createNotebook,
  LONG_CONTENT_NOTEBOOK,
} from '../../../test/browser/createNotebook';

const CAMPING = {
  name: 'Camping trips',
  icon: 'tent',
  hue: 'teal',
  noteTexts: [
    'Pack the stove, matches and a lantern',
    'Paid $35 for the campsite',
  ],
};

const createCampingNotebook = app => createNotebook(app, CAMPING);
const createLongNotebook = app => createNotebook(app, LONG_CONTENT_NOTEBOOK);

async function openNotebook(app, name) {
  await app.press('Notebooks');
  await app.press(new RegExp(`^${name}, \\d+ notes?$`));
  await app.getControl('Search this notebook').waitFor();
}

async function openCampingMenu(app) {
  await openNotebook(app, CAMPING.name);
  await app.press('Notebook options');
}

async function fillNewNotebook(app, name) {
  await app.press('Notebooks');
  await app.press('New notebook');
  await app.fill('Name', name);
}

async function openNotebooks(app) {
  await app.press('Notebooks');
  await app.waitForText('Running total');
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  { name: 'notebooks', hasSampleNotes: true, run: openNotebooks },
  { name: 'notebooks-empty', run: openNotebooks },
  {
    name: 'notebooks-long-content',
    prepare: createLongNotebook,
    run: openNotebooks,
  },
  {
    name: 'notebook-new',
    hasSampleNotes: true,
    async run(app) {
      await fillNewNotebook(app, CAMPING.name);
      await app.press('Teal');
      await app.press('Tent icon');
    },
  },
  {
    name: 'notebook-duplicate-name',
    async run(app) {
      await fillNewNotebook(app, 'travel');
      await app.press('Create notebook');
      await app.waitForText(/already have a notebook/);
    },
  },
  {
    name: 'notebook-detail',
    hasSampleNotes: true,
    run: app => openNotebook(app, 'Work'),
  },
  { name: 'notebook-detail-empty', run: app => openNotebook(app, 'Ideas') },
  {
    name: 'notebook-detail-long-content',
    prepare: createLongNotebook,
    run: app => openNotebook(app, LONG_CONTENT_NOTEBOOK.name),
  },
  {
    name: 'notebook-menu',
    prepare: createCampingNotebook,
    run: openCampingMenu,
  },
  {
    name: 'notebook-delete',
    prepare: createCampingNotebook,
    async run(app) {
      await openCampingMenu(app);
      await app.press('Delete');
    },
  },
  {
    name: 'move-sheet',
    hasSampleNotes: true,
    async run(app) {
      await openNotebook(app, 'Pets');
      await app.pressText('Vet visit for Miso');
      await app.press('Move from Pets');
      await app.waitForText('Journal');
    },
  },
];
