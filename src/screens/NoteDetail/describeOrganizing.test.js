import { describeOrganizing } from './describeOrganizing';

const SETTINGS_BY_MODE = {
  off: { aiEnabled: false, organizerMode: 'server' },
  device: { aiEnabled: true, organizerMode: 'device' },
  server: { aiEnabled: true, organizerMode: 'server' },
};

function describeNote({ isLocalOnly = false, ...note }, mode) {
  return describeOrganizing(
    { ...note, utterances: [{ isLocalOnly }] },
    SETTINGS_BY_MODE[mode],
  );
}

test.each([
  [{ aiStatus: 'pending' }, 'device', 'Organizing…', false],
  [{ aiStatus: 'failed' }, 'server', 'Not filed yet', true],
  [{ aiStatus: 'failed' }, 'off', 'Not filed yet', false],
  [{ aiStatus: 'skipped', isLocalOnly: true }, 'off', 'Not organized', false],
  [{ aiStatus: 'skipped', isLocalOnly: true }, 'device', 'Not organized', true],
  [
    { aiStatus: 'skipped', isLocalOnly: true },
    'server',
    'Kept on this phone',
    true,
  ],
  [
    { aiStatus: 'done', isLocalOnly: true },
    'server',
    'Kept on this phone',
    true,
  ],
])(
  '%j in mode %s is "%s" with canOrganize %s',
  (note, mode, title, canOrganize) => {
    expect(describeNote(note, mode)).toMatchObject({ title, canOrganize });
  },
);

test.each([
  [{ aiStatus: 'done' }, 'server'],
  [{ aiStatus: 'done', isLocalOnly: true }, 'device'],
  [{ aiStatus: 'done', isLocalOnly: true }, 'off'],
])('%j in mode %s has no description', (note, mode) => {
  expect(describeNote(note, mode)).toBeNull();
});

test('a failed note’s message is the reason for the failure', () => {
  const note = { aiStatus: 'failed', aiFailureCode: 'rateLimited' };

  expect(describeNote(note, 'server').message).toBe(
    'The server is busy. Try again in a minute.',
  );
});
