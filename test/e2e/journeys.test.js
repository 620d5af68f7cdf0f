import { dictate } from '../browser/dictate';
import { launchBrowser } from '../browser/launchBrowser';
import { openPreview } from '../browser/openPreview';
import { waitForVoiceModel } from '../browser/waitForVoiceModel';

let browser;
let app;

async function openApp(options) {
  app = await openPreview(browser, {
    url: process.env.PREVIEW_URL,
    ...options,
  });
}

const readText = pattern => app.getText(pattern).textContent();

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  await app.page.close();
  expect(app.pageErrors).toEqual([]);
});

afterAll(() => browser.close());

test('a new user downloads the model, speaks a note and sees it filed', async () => {
  await openApp({ isFirstRun: true });
  await waitForVoiceModel(app);
  await app.press('Start talking');

  await dictate(app, 'Buy cat food.');

  expect(await readText(/^Filed to/)).toBe('Filed to Shopping');
});

test('a repeat is merged, and Undo merge separates it', async () => {
  await openApp();
  await app.typeNote('buy cat food');
  await app.typeNote('need cat food');

  await app.press('Undo merge');
  await app.waitForText(/^Filed to/);

  expect(await app.callService('notes.countNotes')).toBe(2);
});

test('the running total survives a restart', async () => {
  await openApp();
  await app.typeNote('taxi, 45');
  await app.typeNote('salary 1000');
  await app.waitForText('Salary');

  await app.restart();
  await app.press('Notebooks');

  const totalCard = app.getControl(/^Expenses, running total/);
  expect(await totalCard.textContent()).toContain('+$955.00');
});

test('a spoken search with a misheard word finds the note, whose number dials', async () => {
  await openApp({ hasSampleNotes: true });
  await app.press('Search');

  await dictate(app, 'What did I say about Dr. Okafur?');
  await app.press(/^Vet visit for Miso/);
  await app.press(/^Call/);

  expect(await app.callService('deviceLog.listValues', 'openUrl')).toEqual([
    'tel:+15550100123',
  ]);
});

test('Driving mode speaks the notebook', async () => {
  await openApp();
  await app.press('Driving mode');

  await dictate(app, 'Fill up the tank.');
  await app.page.waitForFunction(
    "window.saykeep.services.deviceLog.listValues('speak').length > 0",
  );

  expect(await app.callService('deviceLog.listValues', 'speak')).toEqual([
    'Filed to Car.',
  ]);
});
