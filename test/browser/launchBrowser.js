import { chromium } from 'playwright-core';
import which from 'which';

/** Launches the Chromium that `CHROMIUM_PATH` names, or the one on PATH. */
export function launchBrowser() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
}
