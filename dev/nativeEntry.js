// uuid needs this polyfill.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { appConfig } from '../src/config/appConfig';
import { createNativeAdapters } from '../src/native/createNativeAdapters';
import { registerApp } from '../src/registerApp';
import { createDevConfig, DEV_SERVERS_PORT } from './createDevConfig';
import { createFakeSpeechEngine } from './fakes/createFakeSpeechEngine';

/** The iOS Simulator shares the computer's loopback, and Android reaches it through `adb reverse`. */
const ORIGIN = `http://127.0.0.1:${DEV_SERVERS_PORT}`;

async function loadAppOptions() {
  const adapters = createNativeAdapters();
  let response;
  try {
    response = await fetch(`${ORIGIN}/model-info`);
  } catch (error) {
    console.warn(
      `${ORIGIN} is unreachable (${error.message}), so this launch uses src/config/. For the stand-ins, run "npm run dev:servers" and reload.`,
    );
    return { adapters, config: appConfig };
  }
  const { model, isRealModel } = await response.json();
  return {
    adapters: isRealModel
      ? adapters
      : { ...adapters, speechEngine: createFakeSpeechEngine() },
    config: createDevConfig(ORIGIN, model),
  };
}

const registration = loadAppOptions().then(registerApp);

// The native side runs `appName` at once. This runnable waits until `registerApp` has replaced it.
AppRegistry.registerRunnable(appName, async (appParameters, displayMode) => {
  await registration;
  AppRegistry.runApplication(appName, appParameters, displayMode);
});
