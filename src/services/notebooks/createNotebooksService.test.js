import { createTestServices } from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';

const CAMPING = { name: 'Camping', icon: 'tent', hue: 'teal' };

test('a new app has 32 empty notebooks', async () => {
  const services = await createTestServices();

  const notebooks = await services.notebooks.listNotebooks();

  expect(notebooks.map(notebook => notebook.noteCount)).toEqual(
    Array(32).fill(0),
  );
});

test('a notebook counts its notes', async () => {
  const services = await createTestServices();
  await createNote(services, ['buy cat food']);
  await createNote(services, ['taxi, 45']);

  expect(await services.notebooks.getNotebook('shopping')).toMatchObject({
    noteCount: 1,
  });
});

test('a created notebook comes last', async () => {
  const { notebooks } = await createTestServices();

  await notebooks.createNotebook(CAMPING);

  expect((await notebooks.listNotebooks()).at(-1)).toMatchObject({
    ...CAMPING,
    isSystem: false,
  });
});

test('a name is stored without extra whitespace', async () => {
  const { notebooks } = await createTestServices();

  const notebook = await notebooks.createNotebook({
    ...CAMPING,
    name: ' Camping \n trips ',
  });

  expect(notebook.name).toBe('Camping trips');
});

test.each([
  ['  ', 'A name can’t be empty.'],
  ['x'.repeat(41), 'A name can have up to 40 characters.'],
  ['work', 'You already have a notebook called “Work”.'],
  ['ÉCOLE', 'You already have a notebook called “école”.'],
])('the name "%s" is refused: %s', async (name, message) => {
  const { notebooks } = await createTestServices();
  await notebooks.createNotebook({ ...CAMPING, name: 'école' });

  await expect(notebooks.createNotebook({ ...CAMPING, name })).rejects.toThrow(
    message,
  );
});

test('updateNotebook changes the name, icon and hue', async () => {
  const { notebooks } = await createTestServices();
  const { id } = await notebooks.createNotebook(CAMPING);
  const changes = { name: 'Hiking', icon: 'mountain', hue: 'green' };

  await notebooks.updateNotebook(id, changes);

  expect(await notebooks.getNotebook(id)).toMatchObject(changes);
});

test('a notebook is not a duplicate of itself', async () => {
  const { notebooks } = await createTestServices();
  const { id } = await notebooks.createNotebook(CAMPING);

  await notebooks.updateNotebook(id, { ...CAMPING, name: 'CAMPING' });

  expect(await notebooks.getNotebook(id)).toMatchObject({ name: 'CAMPING' });
});

test('renaming to the name of another notebook is refused', async () => {
  const { notebooks } = await createTestServices();
  const { id } = await notebooks.createNotebook(CAMPING);

  await expect(
    notebooks.updateNotebook(id, { ...CAMPING, name: 'Travel' }),
  ).rejects.toMatchObject({
    code: 'duplicateName',
  });
});

test('a built-in notebook cannot be renamed', async () => {
  const { notebooks } = await createTestServices();

  await expect(notebooks.updateNotebook('work', CAMPING)).rejects.toThrow(
    'Work is built in',
  );
});

test('a built-in notebook cannot be deleted', async () => {
  const { notebooks } = await createTestServices();

  await expect(notebooks.deleteNotebook('work')).rejects.toThrow(
    'Work is built in',
  );
});

test('a deleted notebook is not found', async () => {
  const { notebooks } = await createTestServices();
  const { id } = await notebooks.createNotebook(CAMPING);

  await notebooks.deleteNotebook(id);

  expect(await notebooks.getNotebook(id)).toBeNull();
});

test('deleting a notebook moves its notes to Inbox, without making them filing examples', async () => {
  const services = await createTestServices();
  const notebook = await services.notebooks.createNotebook(CAMPING);
  const note = await createNote(services, ['Pack the stove']);
  await services.notes.moveNote(note.id, notebook.id);

  await services.notebooks.deleteNotebook(notebook.id);

  expect(await services.notes.getNote(note.id)).toMatchObject({
    notebookId: 'inbox',
    movedAt: null,
  });
});
