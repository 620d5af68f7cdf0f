import { createTestServices } from '../../../test/helpers/createTestServices';
import { addToLedger, listEntries } from '../../../test/helpers/ledger';
import { createNote } from '../../../test/helpers/notes';

describe('totals', () => {
  test('an empty ledger totals zero in the default currency', async () => {
    const services = await createTestServices();

    expect(await services.money.getTotals()).toEqual({
      runningTotal: {
        currency: 'USD',
        incomeMinor: 0,
        expenseMinor: 0,
        totalMinor: 0,
      },
      otherTotals: [],
    });
  });

  test('the running total is income minus expense', async () => {
    const services = await createTestServices();
    await addToLedger(services, { amountMinor: 4500, sign: -1 });
    await addToLedger(services, { amountMinor: 2000, sign: 1 });

    const { runningTotal } = await services.money.getTotals();

    expect(runningTotal).toMatchObject({
      incomeMinor: 2000,
      expenseMinor: 4500,
      totalMinor: -2500,
    });
  });

  test('another currency has a total of its own', async () => {
    const services = await createTestServices();
    await addToLedger(services, { amountMinor: 4500, currency: 'USD' });
    await addToLedger(services, { amountMinor: 1200, currency: 'EUR' });

    expect(await services.money.getTotals()).toMatchObject({
      runningTotal: { currency: 'USD', totalMinor: -4500 },
      otherTotals: [{ currency: 'EUR', totalMinor: -1200 }],
    });
  });

  test('changing the default currency relabels no entry', async () => {
    const services = await createTestServices();
    await addToLedger(services, { amountMinor: 4500, currency: 'USD' });

    await services.settings.update({ currency: 'EUR' });

    expect(await services.money.getTotals()).toMatchObject({
      runningTotal: { currency: 'EUR', totalMinor: 0 },
      otherTotals: [{ currency: 'USD', totalMinor: -4500 }],
    });
  });
});

describe('ledger', () => {
  test('it lists the entries of every notebook by their spoken date, newest first', async () => {
    const services = await createTestServices();
    await createNote(services, ['taxi, 45']);
    const note = await createNote(services, ['Paid the vet $40 yesterday']);
    await services.notes.moveNote(note.id, 'pets');

    expect(await listEntries(services)).toMatchObject([
      { amountMinor: 4500, notebook: { name: 'Expenses' } },
      { amountMinor: 4000, notebook: { name: 'Pets' } },
    ]);
  });

  test('each period has its own subtotal', async () => {
    const services = await createTestServices();
    await addToLedger(services, {
      amountMinor: 100,
      at: Date.parse('2027-01-10T00:00'),
    });
    await addToLedger(services, {
      amountMinor: 200,
      at: Date.parse('2027-01-09T23:59'),
    });
    await addToLedger(services, {
      amountMinor: 400,
      at: Date.parse('2027-01-02T12:00'),
    });

    expect(await listEntries(services)).toMatchObject([
      { period: { kind: 'thisWeek', subtotals: [{ totalMinor: -100 }] } },
      { period: { kind: 'lastWeek', subtotals: [{ totalMinor: -200 }] } },
      { period: { kind: 'partialMonth', subtotals: [{ totalMinor: -400 }] } },
    ]);
  });

  test('a period has one subtotal for each currency, the default first', async () => {
    const services = await createTestServices();
    await addToLedger(services, { amountMinor: 1200, currency: 'EUR' });
    await addToLedger(services, { amountMinor: 4500, currency: 'USD' });

    const [{ period }] = await listEntries(services);

    expect(period.subtotals).toMatchObject([
      { currency: 'USD', totalMinor: -4500 },
      { currency: 'EUR', totalMinor: -1200 },
    ]);
  });

  describe('with 35 expenses of 1.00 at the same time', () => {
    let services;

    beforeAll(async () => {
      services = await createTestServices();
      for (let index = 0; index < 35; index += 1) {
        await addToLedger(services, { amountMinor: 100 });
      }
    });

    test('the subtotal on the first page covers the entries that are not loaded', async () => {
      const entries = await listEntries(services);

      expect(entries).toHaveLength(30);
      expect(entries[0].period.subtotals).toMatchObject([
        { totalMinor: -3500 },
      ]);
    });

    test('consecutive pages hold every entry once', async () => {
      const firstPage = await services.money.listEntries();
      const secondPage = await services.money.listEntries({
        cursor: firstPage.nextCursor,
      });

      const ids = [...firstPage.items, ...secondPage.items].map(
        entry => entry.id,
      );
      expect(ids).toHaveLength(35);
      expect(new Set(ids).size).toBe(35);
    });
  });

  test('notes in Expenses that have no amount are listed apart', async () => {
    const services = await createTestServices();
    await addToLedger(services);
    await createNote(services, ['Buy cat food']);
    const note = await createNote(services, ['Ask for the hotel receipt']);
    await services.notes.moveNote(note.id, 'expenses');

    expect((await services.money.listNotesWithoutAmount()).items).toMatchObject(
      [{ id: note.id }],
    );
    expect(await services.money.countNotesWithoutAmount()).toBe(1);
  });
});
