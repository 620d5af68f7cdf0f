import {
  createTestServices,
  restartServices,
} from '../../../test/helpers/createTestServices';

test('the currency starts from the phone’s region', async () => {
  const { settings } = await createTestServices({
    region: { currency: 'GBP' },
  });

  expect(settings.get().currency).toBe('GBP');
});

test('the currency stays when the phone’s region changes', async () => {
  const services = await createTestServices({ region: { currency: 'GBP' } });
  services.locale.updateRegion({ currency: 'EUR' });

  const { settings } = await restartServices(services);

  expect(settings.get().currency).toBe('GBP');
});

test('a change survives a restart', async () => {
  const services = await createTestServices();
  await services.settings.update({ defaultReminderHour: 7 });

  const { settings } = await restartServices(services);

  expect(settings.get().defaultReminderHour).toBe(7);
});

test('concurrent changes are both kept', async () => {
  const { settings } = await createTestServices();

  await Promise.all([
    settings.update({ aiEnabled: false }),
    settings.update({ appearance: 'dark' }),
  ]);

  expect(settings.get()).toMatchObject({
    aiEnabled: false,
    appearance: 'dark',
  });
});

test('a change that cannot be written does not take effect', async () => {
  const { settings, writeFaults } = await createTestServices();
  writeFaults.fillDisk();

  await expect(settings.update({ appearance: 'dark' })).rejects.toThrow(
    'ENOSPC',
  );

  expect(settings.get().appearance).toBe('system');
});

test('unreadable settings stop the launch instead of being reset', async () => {
  const services = await createTestServices();
  await services.keyValueStore.setItem('settings', '{"aiEnabled":"no"}');

  await expect(restartServices(services)).rejects.toThrow('aiEnabled');
});
