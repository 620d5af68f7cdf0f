import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkBundle, checkDebugEntry } from './checkBundle';
import { checkNativeDependencies } from './checkNativeDependencies';
import { checkXcodeProject } from './checkXcodeProject';

function reportErrors(errors) {
  for (const error of errors) {
    console.error(`FAIL ${error}`);
    process.exitCode = 1;
  }
}

const outputDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'saykeep-check-native-'),
);

try {
  reportErrors(checkXcodeProject());
  reportErrors(checkNativeDependencies(outputDirectory));
  reportErrors(checkBundle('ios', outputDirectory));
  reportErrors(checkBundle('android', outputDirectory));
  checkDebugEntry(outputDirectory);
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
