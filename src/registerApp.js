import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createServices } from './services/createServices';

/**
 * Creates the services once, outside React, and shares them with the app and
 * with the handlers that the system calls while no screen is shown.
 */
export function registerApp({ adapters, config }) {
  const services = createServices({ adapters, config });
  services.reminders.registerBackgroundHandlers();
  services.voiceModel.registerBackgroundHandlers();

  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
  return services;
}
