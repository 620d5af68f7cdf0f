const fs = require('fs');
const path = require('path');

/** Directories of `src/`, from the top layer down. A layer imports only itself and lower layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context', 'theme'],
  ['services'],
  ['organizer', 'api', 'database'],
  ['parsing'],
  ['native'],
  ['utils', 'constants', 'config'],
];

const DEVICE_LIBRARIES = [
  '@fugood/react-native-audio-pcm-stream',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-tts',
  'react-native-zip-archive',
  'whisper.rn',
];

const DEVICE_APIS = ['AppState', 'Linking', 'NativeModules', 'Share'];
const ADAPTER_MESSAGE = 'Device access goes through an adapter in src/native/.';
const TEST_FILES = ['**/*.test.js'];

const toSourcePaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point from higher layers to lower ones.',
}));

const screenZones = fs
  .readdirSync(path.join(__dirname, '../../src/screens'))
  .map(screenName => ({
    target: `./src/screens/${screenName}`,
    from: './src/screens',
    except: [`./${screenName}`],
    message: 'Code that screens share belongs in src/components/.',
  }));

const nativeZone = {
  target: [
    './App.js',
    './src/registerApp.js',
    ...toSourcePaths(LAYERS.flat().filter(name => name !== 'native')),
  ],
  from: './src/native',
  message: 'Only entry files import src/native/.',
};

const organizerZone = {
  target: toSourcePaths(['organizer', 'api']),
  from: './src/database',
  message: 'An organizer receives its data from a service.',
};

const releaseZone = {
  target: ['./App.js', './index.js', './src'],
  from: ['./dev', './scripts', './test'],
  message: 'Release code does not import development code.',
};

const deviceImports = {
  paths: [
    {
      name: 'react-native',
      importNames: DEVICE_APIS,
      message: ADAPTER_MESSAGE,
    },
    { name: 'lucide-react-native', message: 'Import each icon by file.' },
    { name: 'date-fns', message: 'Import each function by file.' },
  ],
  patterns: [{ group: DEVICE_LIBRARIES, message: ADAPTER_MESSAGE }],
};

/** ESLint configuration objects that enforce the dependency rules in docs/architecture.md. */
exports.dependencyRules = [
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenZones,
            nativeZone,
            organizerZone,
            releaseZone,
          ],
        },
      ],
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'src/ is phone code.',
        },
      ],
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['src/native/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', deviceImports] },
  },
  {
    files: ['src/{services,organizer,api,database,parsing,utils}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          ...deviceImports,
          paths: [...deviceImports.paths, 'react', 'react-native'],
        },
      ],
    },
  },
];
