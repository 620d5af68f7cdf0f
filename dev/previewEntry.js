import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { registerApp } from '../src/registerApp';
import { createDevConfig } from './createDevConfig';
import { blurClickedControl } from './preview/blurClickedControl';
import { loadPreviewAdapters } from './preview/loadPreviewAdapters';
import { renderPanel } from './preview/renderPanel';
import { loadSampleNotes } from './sampleData/loadSampleNotes';

async function startApp() {
  const adapters = await loadPreviewAdapters();
  const services = registerApp({
    adapters,
    config: createDevConfig(window.location.origin),
  });

  // Browser tests and screenshots reach the fake phone here, and may prepare it before the first render.
  window.saykeep = {
    services,
    loadSampleNotes: () => loadSampleNotes(services),
  };
  await window.prepareSaykeep?.();

  renderPanel(services);
  const rootTag = document.getElementById('phone');
  rootTag.addEventListener('focusin', blurClickedControl);
  AppRegistry.runApplication(appName, { rootTag });
}

startApp();
