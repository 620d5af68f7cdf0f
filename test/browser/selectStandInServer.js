import { createFaultSettings } from '../../dev/servers/organizerFaults';

/** Puts this page in Server mode, on the stand-in server with `fault`, if any. */
export async function selectStandInServer(app, fault) {
  const config = await app.page.evaluate('window.saykeep.services.config');
  await app.callService('settings.update', {
    organizerMode: 'server',
    ...(fault && createFaultSettings(config, fault)),
  });
}
