/** A Wednesday, as in the unit tests. */
const START_TIME = '2027-01-13T10:00';
const ACTION_TIMEOUT_MS = 20_000;

/** Screen sizes in points, with the safe area of a phone of that size. */
export const PHONES = {
  small: {
    width: 320,
    height: 568,
    insets: { top: 20, bottom: 0 },
    landscapeInsets: { top: 20 },
  },
  medium: {
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34 },
    landscapeInsets: { left: 47, right: 47, bottom: 21 },
  },
  large: {
    width: 430,
    height: 932,
    insets: { top: 59, bottom: 34 },
    landscapeInsets: { left: 59, right: 59, bottom: 21 },
  },
};

/**
 * Opens the preview on a new fake phone.
 *
 * @param {object} options
 * @param {string} options.url
 * @param {object} [options.phone] One of `PHONES`.
 * @param {boolean} [options.isFirstRun]
 * @param {boolean} [options.hasSampleNotes]
 * @param {(app: object) => Promise<void>} [options.prepare] Runs once, after storage opens and before the first render.
 */
export async function openPreview(
  browser,
  { url, phone = PHONES.medium, ...setup },
) {
  const page = await browser.newPage({
    viewport: { width: phone.width, height: phone.height },
    deviceScaleFactor: 2,
    timezoneId: 'America/New_York',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const devTools = await page.context().newCDPSession(page);
  const setInsets = insets =>
    devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await setInsets(phone.insets);

  async function rotateToLandscape() {
    await page.setViewportSize({ width: phone.height, height: phone.width });
    await setInsets(phone.landscapeInsets);
  }

  const app = { ...createAppDriver(page), rotateToLandscape };
  await page.addInitScript(
    'window.prepareSaykeep = () => new Promise(resolve => { window.renderSaykeep = resolve; })',
  );
  try {
    await page.goto(url);
    await app.launch(() => preparePhone(app, setup));
  } catch (error) {
    await page.close();
    throw error;
  }
  return app;
}

async function preparePhone(
  app,
  { isFirstRun = false, hasSampleNotes = false, prepare },
) {
  await app.callService('lifecycle.openStorage');
  await app.callService('settings.update', {
    hasCompletedFirstRun: !isFirstRun,
  });
  if (!isFirstRun) {
    await app.callService('voiceModel.refreshModel');
  }
  if (hasSampleNotes) {
    await app.page.evaluate('window.saykeep.loadSampleNotes()');
  }
  await prepare?.(app);
}

function createAppDriver(page) {
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  page.on(
    'console',
    message =>
      message.type() === 'error' &&
      console.log('Browser console:', message.text()),
  );
  // Screens below the current one, and the app behind a sheet, stay in the page.
  const selectExposed = locator =>
    locator
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  const getControl = label =>
    selectExposed(page.getByLabel(label, { exact: true }));
  const getText = text => selectExposed(page.getByText(text, { exact: true }));

  /** Calls a method of a service or fake in the page: `callService('clock.setTime', time)`. */
  function callService(methodPath, ...parameters) {
    return page.evaluate(
      `window.saykeep.services.${methodPath}(...${JSON.stringify(parameters)})`,
    );
  }

  async function launch(prepare) {
    await page.waitForFunction('window.renderSaykeep !== undefined');
    await callService('clock.setTime', START_TIME);
    await prepare?.();
    await page.evaluate('window.renderSaykeep()');
  }

  return {
    page,
    pageErrors,
    getControl,
    getText,
    callService,
    launch,
    press: label => getControl(label).click(),
    pressText: text => getText(text).click(),
    fill: (label, text) => getControl(label).fill(text),
    waitForText: text => getText(text).waitFor(),
    async typeNote(text) {
      await getControl('Type a note').click();
      await getControl('Note text').fill(text);
      await getControl('Save').click();
    },
    async restart() {
      await page.reload();
      await launch();
    },
  };
}
