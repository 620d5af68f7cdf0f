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

/** Writes `<name>.light.png` and `<name>.dark.png`, and resolves with the errors that occurred. */
export async function captureScenario(
  browser,
  { name, run, ...setup },
  { url, phone, outputDirectory },
) {
  const app = await openPreview(browser, { url, phone, ...setup });
  try {
    await run(app);
    for (const colorScheme of ['light', 'dark']) {
      await app.page.emulateMedia({ colorScheme });
      await app.page.waitForTimeout(SETTLE_TIME_MS);
      await app.page.screenshot({
        path: path.join(outputDirectory, `${name}.${colorScheme}.png`),
      });
    }
  } catch (error) {
    await app.page.screenshot({
      path: path.join(outputDirectory, `${name}.failed.png`),
    });
    app.pageErrors.push(error);
  }
  await app.page.close();
  return app.pageErrors;
}
