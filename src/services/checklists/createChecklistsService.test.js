import { createTestServices } from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const listItems = async note =>
  (await services.notes.getNote(note.id)).checklistItems;
const listTexts = async note => (await listItems(note)).map(item => item.text);
const getItemId = (note, text) =>
  note.checklistItems.find(item => item.text === text).id;

test('setItemChecked checks that item only', async () => {
  const note = await createNote(services, ['Buy milk, eggs and bread']);

  await services.checklists.setItemChecked(getItemId(note, 'Eggs'), true);

  expect(await listItems(note)).toMatchObject([
    { text: 'Milk', isChecked: false },
    { text: 'Eggs', isChecked: true },
    { text: 'Bread', isChecked: false },
  ]);
});

test('a checked item stays checked when another item is corrected', async () => {
  const note = await createNote(services, ['Buy milk, eggs and bread']);
  await services.checklists.setItemChecked(getItemId(note, 'Eggs'), true);

  await services.notes.correctUtterance(
    note.utterances[0].id,
    'Buy milk, eggs and butter',
  );

  expect(await listItems(note)).toMatchObject([
    { text: 'Milk' },
    { text: 'Eggs', isChecked: true },
    { text: 'Butter' },
  ]);
});

test('addItem appends the text as one line', async () => {
  const note = await createNote(services, ['Buy milk, eggs and bread']);

  await services.checklists.addItem(note.id, '  Olive\noil ');

  expect(await listTexts(note)).toEqual(['Milk', 'Eggs', 'Bread', 'Olive oil']);
});

test('addItem replaces an equal checked item with an unchecked one', async () => {
  const note = await createNote(services, ['Buy milk, eggs and bread']);
  await services.checklists.setItemChecked(getItemId(note, 'Milk'), true);

  await services.checklists.addItem(note.id, 'Milk');

  expect(await listItems(note)).toMatchObject([
    { text: 'Eggs' },
    { text: 'Bread' },
    { text: 'Milk', isChecked: false },
  ]);
});

test('the first item turns a plain note into a to-do', async () => {
  const note = await createNote(services, ['Lisbon is lovely in spring']);

  await services.checklists.addItem(note.id, 'Passport');

  expect((await services.notes.getNote(note.id)).kind).toBe('todo');
});

test.each([
  ['blank text', '  ', 'An item can’t be empty.'],
  ['121 characters', 'a'.repeat(121), 'An item can have up to 120 characters.'],
])('addItem rejects %s', async (_, text, message) => {
  const note = await createNote(services, ['Buy milk, eggs and bread']);

  await expect(services.checklists.addItem(note.id, text)).rejects.toThrow(
    message,
  );
});

test('removeItem removes that item only', async () => {
  const note = await createNote(services, ['Buy milk, eggs and bread']);

  await services.checklists.removeItem(getItemId(note, 'Eggs'));

  expect(await listTexts(note)).toEqual(['Milk', 'Bread']);
});

test('removeItem does not reveal a superseded duplicate', async () => {
  const note = await createNote(services, [
    'Buy milk, eggs and bread',
    'Also milk and lemons',
  ]);

  await services.checklists.removeItem(getItemId(note, 'Milk'));

  expect(await listTexts(note)).toEqual(['Eggs', 'Bread', 'Lemons']);
});
