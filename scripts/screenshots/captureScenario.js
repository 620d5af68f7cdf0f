import path from 'path';
import { openPreview } from '../../test/browser/openPreview';

/** Longer than the slowest transition. */
const SETTLE_TIME_MS = 450;

/**
 * A screen in one state. The remaining fields are options of `openPreview`.
 *
 * @typedef {object} Scenario
 * @property {string} name The start of its file names.
 * @property {(app: object) => Promise<void>} run Brings the app into the state, and waits for it.
 */

/**
 * Writes `<name>.light.png` and `<name>.dark.png`. Rejects when the scenario or the
 * page throws, after writing `<name>.failed.png` if the app opened.
 */
export async function captureScenario(
  browser,
  { name, run, ...setup },
  { url, phone, outputDirectory },
) {
  const app = await openPreview(browser, { url, phone, ...setup });
  const saveScreenshot = suffix =>
    app.page.screenshot({
      path: path.join(outputDirectory, `${name}.${suffix}.png`),
    });
  try {
    await run(app);
    for (const colorScheme of ['light', 'dark']) {
      await app.page.emulateMedia({ colorScheme });
      await app.page.waitForTimeout(SETTLE_TIME_MS);
      await saveScreenshot(colorScheme);
    }
    if (app.pageErrors.length > 0) {
      throw new Error('The page had uncaught errors');
    }
  } catch (error) {
    await saveScreenshot('failed');
    throw Object.assign(error, { pageErrors: app.pageErrors });
  } finally {
    await app.page.close();
  }
}
