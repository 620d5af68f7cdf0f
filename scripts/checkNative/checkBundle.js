import fs from 'node:fs';
import path from 'node:path';
import { findBundleErrors, getCodeBytes } from './bundleRules';
import {
  PROJECT_DIRECTORY,
  getPackagePath,
  runCommand,
  runReactNative,
} from './commands';

const HOST = `${process.platform}-${process.arch}`;
const HERMESC_PATH_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const formatMegabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

const getProjectPath = absolutePath =>
  path.relative(PROJECT_DIRECTORY, absolutePath).replaceAll(path.sep, '/');

function readBundle(bundlePath, sourceMapPath) {
  const bundleText = fs.readFileSync(bundlePath, 'utf8');
  const { sources, sourcesContent } = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );

  // Metro writes its polyfills, then one __d() call per module, in the order of `sources`.
  const definitions = bundleText.split(/^(?=__d\()/m).slice(1);
  const polyfillCount = sources.length - definitions.length;

  return {
    totalBytes: Buffer.byteLength(bundleText),
    modules: definitions.map((code, index) => ({
      path: getProjectPath(sources[polyfillCount + index]),
      source: sourcesContent[polyfillCount + index],
      code,
    })),
  };
}

function buildBundle(entryFile, platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return readBundle(bundlePath, sourceMapPath);
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = getPackagePath(
    'hermes-compiler',
    'hermesc',
    HERMESC_PATH_BY_HOST[HOST],
  );
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

/** Builds and compiles the release bundle of `platform`, prints its sizes and returns error messages. */
export function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bundle = buildBundle('index.js', platform, bundlePath);

  const totalSize = formatMegabytes(bundle.totalBytes);
  const codeSize = formatMegabytes(getCodeBytes(bundle));
  console.log(
    `${platform} JavaScript: ${totalSize} (${codeSize} without classifier weights)`,
  );

  if (HOST in HERMESC_PATH_BY_HOST) {
    const bytecodeBytes = compileBytecode(bundlePath);
    console.log(`${platform} bytecode: ${formatMegabytes(bytecodeBytes)}`);
  } else {
    console.log(`${platform} bytecode: skipped, no hermesc binary for ${HOST}`);
  }

  return findBundleErrors(bundle).map(error => `${platform} bundle: ${error}`);
}

/** Bundles the entry of debug builds, in release mode to reuse Metro's cache. Throws when that fails. */
export function checkDebugEntry(outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'debug.js');
  const { modules } = buildBundle('dev/nativeEntry.js', 'android', bundlePath);
  console.log(`Debug entry: ${modules.length} modules`);
}
