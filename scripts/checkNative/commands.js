import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the path of `segments` inside an installed package. */
export const getPackagePath = (packageName, ...segments) =>
  path.join(PROJECT_DIRECTORY, 'node_modules', packageName, ...segments);

/** Returns the command's stdout. A nonzero exit throws an error that holds its output. */
export const runCommand = (executablePath, args) =>
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** Runs the React Native CLI and returns its stdout. */
export const runReactNative = args =>
  runCommand(process.execPath, [
    getPackagePath('react-native', 'cli.js'),
    ...args,
  ]);
