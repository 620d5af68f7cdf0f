import { describeVoiceModel } from './describeVoiceModel';

test.each([
  [0, '0 of 57\u00A0MB', 0],
  [22_800_000, '23 of 57\u00A0MB', 0.4],
  [57_000_000, '57\u00A0MB', 1],
])('%i bytes of 57 MB read "%s"', (bytesDone, progressLabel, fraction) => {
  const state = { status: 'downloading', bytesDone, bytesTotal: 57_000_000 };

  expect(describeVoiceModel(state)).toMatchObject({ progressLabel, fraction });
});

test.each([
  ['paused', 'offline', 'You’re offline'],
  ['paused', 'unreachable', 'Can’t reach the server'],
  ['paused', 'stalled', 'The connection stalled'],
  ['error', 'checksum', 'The file arrived damaged'],
  ['error', 'storageFull', 'low on storage'],
  ['error', 'badResponse', 'didn’t send the right file'],
  ['error', 'unexpected', 'couldn’t be saved'],
])('%s with code %s says "%s"', (status, failureCode, expectedText) => {
  const state = { status, failureCode, bytesDone: 0, bytesTotal: 57_000_000 };

  expect(describeVoiceModel(state).message).toContain(expectedText);
});
