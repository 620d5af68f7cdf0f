import {
  createNotebook,
  LONG_CONTENT_NOTEBOOK,
} from '../../../test/browser/createNotebook';
import { holdRecordButton, waitForAudio } from '../../../test/browser/dictate';
import { removeVoiceModel } from '../../../test/browser/removeVoiceModel';
import { waitForVoiceModel } from '../../../test/browser/waitForVoiceModel';

async function openSearch(app) {
  await waitForVoiceModel(app);
  await app.press('Search');
}

async function searchAndWait(app, query, expectedText) {
  await openSearch(app);
  await app.fill('Search notes', query);
  await app.waitForText(expectedText);
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  { name: 'search-no-query', run: openSearch },
  {
    name: 'search-results',
    hasSampleNotes: true,
    run: app => searchAndWait(app, 'miso', 'Best match first'),
  },
  {
    name: 'search-long-content',
    prepare: app => createNotebook(app, LONG_CONTENT_NOTEBOOK),
    run: app => searchAndWait(app, 'riverside', 'Best match first'),
  },
  {
    name: 'search-no-results',
    run: app => searchAndWait(app, 'zeppelin', 'No notes found'),
  },
  {
    name: 'search-in-notebook',
    hasSampleNotes: true,
    async run(app) {
      await waitForVoiceModel(app);
      await app.press('Notebooks');
      await app.press(/^Work, \d+ notes$/);
      await app.press('Search this notebook');
      await app.fill('Search notes', 'what did I say about the Q1 budgt?');
      await app.waitForText('Best match first');
    },
  },
  {
    name: 'search-listening',
    async run(app) {
      await openSearch(app);
      await app.callService(
        'speechEngine.setPhrase',
        'What did I say about the plumber?',
      );
      await holdRecordButton(app);
      await waitForAudio(app, 2500);
    },
  },
  {
    name: 'search-voice-unavailable',
    prepare: removeVoiceModel,
    async run(app) {
      await app.press('Search');
      await app.waitForText('Voice search isn’t ready yet');
    },
  },
];
