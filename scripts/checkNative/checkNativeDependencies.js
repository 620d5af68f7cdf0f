import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { getPackagePath, runReactNative } from './commands';

const hasNativeCode = packageName =>
  fs
    .readdirSync(getPackagePath(packageName))
    .some(entry => entry === 'android' || entry.endsWith('.podspec'));

function readCodegenConfig(packageName) {
  const manifestPath = getPackagePath(packageName, 'package.json');
  return JSON.parse(fs.readFileSync(manifestPath, 'utf8')).codegenConfig;
}

function findAutolinkingErrors(packageName, cliConfig) {
  const linkedPlatforms = cliConfig.dependencies[packageName]?.platforms;
  return ['android', 'ios']
    .filter(platform => !linkedPlatforms?.[platform])
    .map(platform => `${packageName} is not autolinked on ${platform}`);
}

function runCodegen(cliConfig, codegenDirectory) {
  // A native build writes autolinking.json first. Without it, codegen silently skips whisper.rn.
  const autolinkingDirectory = path.join(
    codegenDirectory,
    'build/generated/autolinking',
  );
  fs.mkdirSync(autolinkingDirectory, { recursive: true });
  fs.writeFileSync(
    path.join(autolinkingDirectory, 'autolinking.json'),
    JSON.stringify(cliConfig),
  );

  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${codegenDirectory}`,
  ]);
}

function findCodegenErrors({ name, type }, codegenDirectory) {
  const iosHeaderPath =
    type === 'components'
      ? `react/renderer/components/${name}/Props.h`
      : `${name}/${name}.h`;
  const expectedPaths = [
    `android/app/build/generated/source/codegen/jni/${name}.h`,
    `build/generated/ios/ReactCodegen/${iosHeaderPath}`,
  ];
  return expectedPaths
    .filter(filePath => !fs.existsSync(path.join(codegenDirectory, filePath)))
    .map(filePath => `codegen did not generate ${filePath}`);
}

/** Checks autolinking and codegen for every dependency with native code, and returns error messages. */
export function checkNativeDependencies(outputDirectory) {
  const packageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  // A package without codegenConfig runs through the interop layer.
  const codegenConfigs = packageNames.map(readCodegenConfig).filter(Boolean);
  console.log(
    `Native dependencies: ${packageNames.length} (${codegenConfigs.length} with a codegen spec)`,
  );

  const cliConfig = JSON.parse(runReactNative(['config']));
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runCodegen(cliConfig, codegenDirectory);

  return [
    ...packageNames.flatMap(name => findAutolinkingErrors(name, cliConfig)),
    ...codegenConfigs.flatMap(config =>
      findCodegenErrors(config, codegenDirectory),
    ),
  ];
}
