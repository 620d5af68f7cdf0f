// uuid needs this polyfill.
import 'react-native-get-random-values';
import { appConfig } from './src/config/appConfig';
import { createNativeAdapters } from './src/native/createNativeAdapters';
import { registerApp } from './src/registerApp';

registerApp({ adapters: createNativeAdapters(), config: appConfig });
