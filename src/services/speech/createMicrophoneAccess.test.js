import {
  createVoiceServices,
  flushPromises,
} from '../../../test/helpers/speech';

async function createServicesWithPermission(state) {
  const services = await createVoiceServices();
  services.microphonePermission.setState(state);
  services.speech.start();
  await flushPromises();
  return services;
}

async function returnToForeground(services) {
  services.appState.setState('active');
  await flushPromises();
}

test('the permission is not requested at launch', async () => {
  const services = await createServicesWithPermission('undetermined');

  expect(services.deviceLog.listValues('requestPermission')).toEqual([]);
});

test('the hold that raises the permission dialog records nothing', async () => {
  const services = await createServicesWithPermission('undetermined');
  const startRecorder = jest.spyOn(services.recorder, 'start');

  const { outcome } = await services.speech.listen();

  expect(outcome).toBe('microphoneAllowed');
  expect(startRecorder).not.toHaveBeenCalled();
});

test('a refusal is remembered after a return to the foreground', async () => {
  const services = await createServicesWithPermission('denied');
  await services.speech.listen();

  await returnToForeground(services);

  expect(services.speech.getUnavailableReason()).toBe('microphoneDenied');
});

test('a permission granted in the system settings is noticed on return', async () => {
  const services = await createServicesWithPermission('denied');
  await services.speech.listen();

  services.microphonePermission.setState('granted');
  await returnToForeground(services);

  expect(services.speech.getUnavailableReason()).toBeNull();
});

test.each([
  ['denied', ['app']],
  ['undetermined', []],
])(
  'with the permission %s, restoreAccess opens the settings %j',
  async (state, expectedSettings) => {
    const services = await createServicesWithPermission(state);

    await services.speech.microphoneAccess.restoreAccess();

    expect(services.deviceLog.listValues('openSettings')).toEqual(
      expectedSettings,
    );
  },
);
