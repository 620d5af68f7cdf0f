// The size budget, which keeps a barrel import from slowing the launch unnoticed.
const MAX_CODE_BYTES = 5000000;
const CLASSIFIER_DIRECTORY = 'src/assets/classifier/';

// The preview and the tests replace these with fakes, so only a release bundle shows that they are wired in.
const REQUIRED_PACKAGES = [
  'whisper.rn',
  'react-native-sqlite-storage',
  'react-native-fs',
];

const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\//;
const WORKLET_SOURCE_PATTERN =
  /'worklet';|\buse(AnimatedStyle|AnimatedProps|DerivedValue)\(/;

/** Returns the bundle's size in bytes without the classifier weights. */
export function getCodeBytes({ totalBytes, modules }) {
  const classifierBytes = modules
    .filter(({ path }) => path.startsWith(CLASSIFIER_DIRECTORY))
    .reduce((sum, { code }) => sum + Buffer.byteLength(code), 0);
  return totalBytes - classifierBytes;
}

function findSizeErrors(bundle) {
  const codeBytes = getCodeBytes(bundle);
  return codeBytes < MAX_CODE_BYTES
    ? []
    : [`code is ${codeBytes} bytes; expected under ${MAX_CODE_BYTES}`];
}

function findDevelopmentModuleErrors(modules) {
  return modules
    .filter(({ path }) => DEVELOPMENT_PATH_PATTERN.test(path))
    .map(({ path }) => `development module ${path} is included`);
}

function findMissingPackageErrors(modules) {
  const isIncluded = packageName =>
    modules.some(({ path }) => path.startsWith(`node_modules/${packageName}/`));
  return REQUIRED_PACKAGES.filter(name => !isIncluded(name)).map(
    name => `package ${name} is missing`,
  );
}

// Metro's cache ignores babel.config.js, and an untransformed worklet fails only at run time.
function findWorkletErrors(modules) {
  const workletModules = modules.filter(
    ({ path, source }) =>
      path.startsWith('src/') && WORKLET_SOURCE_PATTERN.test(source),
  );
  if (workletModules.length === 0) {
    return ['no module in src/ declares a worklet'];
  }
  return workletModules
    .filter(({ code }) => !code.includes('__workletHash'))
    .map(({ path }) => `worklets in ${path} are not transformed`);
}

/** Returns one message for each release rule that `bundle` violates. */
export function findBundleErrors(bundle) {
  return [
    ...findSizeErrors(bundle),
    ...findDevelopmentModuleErrors(bundle.modules),
    ...findMissingPackageErrors(bundle.modules),
    ...findWorkletErrors(bundle.modules),
  ];
}
