import { findBundleErrors } from './bundleRules';

const createModule = (path, fields) => ({
  path,
  source: '',
  code: '',
  ...fields,
});

const VALID_MODULES = [
  createModule('node_modules/whisper.rn/src/index.ts'),
  createModule('node_modules/react-native-sqlite-storage/sqlite.js'),
  createModule('node_modules/react-native-fs/FS.common.js'),
  createModule('src/Waveform.js', {
    source: 'useAnimatedStyle(() => ({}))',
    code: 'f.__workletHash=1',
  }),
];

const createBundle = ({ totalBytes = 1000, extraModules = [] } = {}) => ({
  totalBytes,
  modules: [...VALID_MODULES, ...extraModules],
});

const createBundleWithout = pathPart => ({
  ...createBundle(),
  modules: VALID_MODULES.filter(({ path }) => !path.includes(pathPart)),
});

test('a valid bundle has no errors', () => {
  expect(findBundleErrors(createBundle())).toEqual([]);
});

test.each(['dev/fakeRecorder.js', 'test/fakeNotifier.js'])(
  'the development module %s is reported',
  path => {
    const bundle = createBundle({ extraModules: [createModule(path)] });

    expect(findBundleErrors(bundle)).toEqual([
      `development module ${path} is included`,
    ]);
  },
);

test.each(['whisper.rn', 'react-native-sqlite-storage', 'react-native-fs'])(
  'a bundle without %s is reported',
  packageName => {
    const bundle = createBundleWithout(packageName);

    expect(findBundleErrors(bundle)).toEqual([
      `package ${packageName} is missing`,
    ]);
  },
);

test('an untransformed worklet is reported', () => {
  const source = 'useAnimatedStyle(() => ({}))';
  const bundle = createBundle({
    extraModules: [createModule('src/Sheet.js', { source, code: source })],
  });

  expect(findBundleErrors(bundle)).toEqual([
    'worklets in src/Sheet.js are not transformed',
  ]);
});

test('a bundle with no worklet to verify is reported', () => {
  const bundle = createBundleWithout('src/Waveform.js');

  expect(findBundleErrors(bundle)).toEqual([
    'no module in src/ declares a worklet',
  ]);
});

test('a bundle of 5 MB is reported', () => {
  const bundle = createBundle({ totalBytes: 5000000 });

  expect(findBundleErrors(bundle)).toEqual([
    'code is 5000000 bytes; expected under 5000000',
  ]);
});

test('classifier weights do not count toward the size limit', () => {
  const bundle = createBundle({
    totalBytes: 5000000,
    extraModules: [
      createModule('src/assets/classifier/weights.json', { code: '[1,2,3]' }),
    ],
  });

  expect(findBundleErrors(bundle)).toEqual([]);
});
