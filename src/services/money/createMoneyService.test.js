import { createTestServices } from '../../../test/helpers/createTestServices';
import {
  addToLedger,
  listEntries,
  TAXI_ENTRY,
} from '../../../test/helpers/ledger';
import { createNote } from '../../../test/helpers/notes';

describe('addLedgerEntry', () => {
  test('it creates a note in Expenses, titled with the label', async () => {
    const services = await createTestServices();

    expect(
      await addToLedger(services, { label: 'Taxi', amountMinor: 4500 }),
    ).toMatchObject({
      notebookId: 'expenses',
      title: 'Taxi',
      kind: 'money',
      utterances: [{ text: 'Paid $45.00 for Taxi' }],
      moneyEntries: [TAXI_ENTRY],
    });
  });

  test('correcting its sentence changes the amount', async () => {
    const services = await createTestServices();
    const note = await addToLedger(services, { amountMinor: 4500 });

    await services.notes.correctUtterance(
      note.utterances[0].id,
      'Paid $15.00 for Taxi',
    );

    expect(await listEntries(services)).toMatchObject([{ amountMinor: 1500 }]);
  });

  test('with AI off, its sentence is kept from servers', async () => {
    const services = await createTestServices({
      settings: { aiEnabled: false },
    });

    expect((await addToLedger(services)).utterances).toMatchObject([
      { isLocalOnly: true },
    ]);
  });

  test.each([
    [{ amountMinor: 0 }, 'An amount must be at least 0.01.'],
    [{ amountMinor: 1_000_000_001 }, 'An amount can be up to 10,000,000.'],
    [{ label: 'x'.repeat(41) }, 'A label can have up to 40 characters.'],
  ])('it refuses %j', async (values, message) => {
    const services = await createTestServices();

    await expect(addToLedger(services, values)).rejects.toThrow(message);
  });
});

describe('changes', () => {
  test('addEntry makes the note a money note', async () => {
    const services = await createTestServices();
    const note = await createNote(services, ['Ride to the airport']);

    await services.money.addEntry(note.id, TAXI_ENTRY);

    expect(await services.notes.getNote(note.id)).toMatchObject({
      kind: 'money',
      moneyEntries: [TAXI_ENTRY],
    });
  });

  test('flipSign turns an expense into income', async () => {
    const services = await createTestServices();
    const note = await createNote(services, ['taxi, 45']);

    await services.money.flipSign(note.moneyEntries[0].id);

    expect(await listEntries(services)).toMatchObject([
      { label: 'Taxi', sign: 1, isUserEdited: true },
    ]);
  });

  test('a default label follows the sign', async () => {
    const services = await createTestServices();
    const note = await addToLedger(services, { label: '', sign: -1 });

    await services.money.flipSign(note.moneyEntries[0].id);

    expect(await listEntries(services)).toMatchObject([{ label: 'Income' }]);
  });

  test('updateEntry stores the changed values', async () => {
    const services = await createTestServices();
    const note = await createNote(services, ['taxi, 45']);

    await services.money.updateEntry(note.moneyEntries[0].id, {
      amountMinor: 1250,
      currency: 'EUR',
    });

    expect(await listEntries(services)).toMatchObject([
      { label: 'Taxi', amountMinor: 1250, currency: 'EUR' },
    ]);
  });

  test('deleteEntry keeps the note', async () => {
    const services = await createTestServices();
    const note = await createNote(services, ['taxi, 45']);

    await services.money.deleteEntry(note.moneyEntries[0].id);

    expect(await services.notes.getNote(note.id)).toMatchObject({
      kind: 'note',
      moneyEntries: [],
    });
  });
});
