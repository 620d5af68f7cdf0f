import { createTestServices } from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';

let services;

beforeEach(async () => {
  services = await createTestServices({ now: '2027-01-13T10:00' });
});

test('openEntity explains that no app handles the action', async () => {
  services.linking.setHasHandlerApp(false);

  await expect(
    services.actions.openEntity({
      type: 'call',
      value: '5550142',
      platform: 'ios',
    }),
  ).rejects.toThrow('No app on this phone can make calls.');
});

test('addToCalendar presents an event of one hour', async () => {
  const startAt = Date.parse('2027-01-14T15:00');

  await services.actions.addToCalendar({ title: 'Dentist', startAt });

  expect(services.deviceLog.listValues('presentEvent')).toEqual([
    { title: 'Dentist', startAt, endAt: Date.parse('2027-01-14T16:00') },
  ]);
});

test.each([
  ['no_calendar_app', 'noApp'],
  ['permission_denied', 'permissionDenied'],
])(
  'addToCalendar rejects native code %s with code %s',
  async (nativeCode, code) => {
    services.calendar.setFailureCode(nativeCode);

    await expect(
      services.actions.addToCalendar({ title: 'Dentist', startAt: 0 }),
    ).rejects.toMatchObject({
      name: 'UserFacingError',
      code,
    });
  },
);

test('shareNote sends the heading, reminders, amounts and sentences', async () => {
  const note = await createNote(services, ['Vet tomorrow at 3pm', 'Taxi, 45']);

  await services.actions.shareNote({
    ...note,
    title: 'Vet visit',
    summary: 'For Miso.',
  });

  expect(services.deviceLog.listValues('shareText')[0].split('\n\n')).toEqual([
    'Vet visit\nFor Miso.',
    'Reminder: Thu Jan 14, 3:00 PM',
    '−$45.00 Taxi',
    'Vet tomorrow at 3pm\nTaxi, 45',
  ]);
});

test('copyNote marks checked items and lists them last', async () => {
  const note = await createNote(services, ['Buy milk, eggs and bread']);
  await services.checklists.setItemChecked(note.checklistItems[0].id, true);

  services.actions.copyNote(await services.notes.getNote(note.id));

  expect(services.deviceLog.listValues('copyText')[0]).toContain(
    '☐ Eggs\n☐ Bread\n☑ Milk',
  );
});

test('copyNote omits a sentence that repeats the title', async () => {
  services.actions.copyNote(await createNote(services, ['buy cat food']));

  expect(services.deviceLog.listValues('copyText')).toEqual(['Buy cat food']);
});
