import {
  createNotebook,
  LONG_CONTENT_NOTEBOOK,
} from '../../../test/browser/createNotebook';
import { selectStandInServer } from '../../../test/browser/selectStandInServer';

const openReview = app => app.press(/^Review/);

async function openLastWeek(app) {
  await openReview(app);
  await app.press('Open last week');
  await app.waitForText('Jan 3 – 9');
}

async function generateLastWeek(app, expectedText) {
  await openLastWeek(app);
  await app.press('Generate review');
  await app.waitForText(expectedText);
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  {
    name: 'review-weekly',
    hasSampleNotes: true,
    run: app => generateLastWeek(app, 'Share'),
  },
  {
    name: 'review-monthly',
    hasSampleNotes: true,
    async run(app) {
      await openReview(app);
      await app.press('Monthly');
      await app.waitForText('January 2027');
    },
  },
  {
    name: 'review-monthly-changed',
    hasSampleNotes: true,
    prepare: app =>
      app.callService('settings.update', { reviewCadence: 'month' }),
    async run(app) {
      await openReview(app);
      await app.press('Generate review');
      await app.waitForText('Share');
      await app.callService('capture.captureNote', {
        text: 'Buy cat food',
        source: 'keyboard',
      });
      await app.getText('Your notes have changed since this review.').waitFor();
      await app.getControl('Share').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'review-empty',
    async run(app) {
      await openReview(app);
      await app.waitForText('Nothing captured yet');
    },
  },
  {
    name: 'review-empty-earlier',
    async prepare(app) {
      await app.callService('clock.setTime', '2026-12-15T09:00');
      await app.callService('capture.captureNote', {
        text: 'Buy cat food',
        source: 'keyboard',
      });
      await app.callService('clock.setTime', '2027-01-06T10:00');
    },
    async run(app) {
      await openReview(app);
      await app.press('Previous week');
      await app.waitForText('Nothing captured');
    },
  },
  {
    name: 'review-due',
    hasSampleNotes: true,
    async run(app) {
      await openReview(app);
      await app.waitForText('Generate review');
    },
  },
  {
    name: 'review-long-content',
    prepare: app => createNotebook(app, LONG_CONTENT_NOTEBOOK),
    async run(app) {
      await openReview(app);
      await app.waitForText('Generate review');
    },
  },
  {
    name: 'review-ai-off',
    hasSampleNotes: true,
    prepare: app => app.callService('settings.update', { aiEnabled: false }),
    async run(app) {
      await openReview(app);
      await app.waitForText('Busiest notebook');
    },
  },
  {
    name: 'review-server',
    hasSampleNotes: true,
    prepare: app => selectStandInServer(app),
    run: app => generateLastWeek(app, 'Share'),
  },
  {
    name: 'review-generating',
    hasSampleNotes: true,
    prepare: app => selectStandInServer(app, 'stall'),
    run: app => generateLastWeek(app, 'Generating…'),
  },
  {
    name: 'review-failed',
    hasSampleNotes: true,
    prepare: app => selectStandInServer(app, 'crash'),
    run: app => generateLastWeek(app, 'Try again'),
  },
];
