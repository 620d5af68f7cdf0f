import Papa from 'papaparse';
import { createRichNote } from '../../../../test/helpers/backup';
import { createTestServices } from '../../../../test/helpers/createTestServices';
import { createNote } from '../../../../test/helpers/notes';

const readSavedText = ({ documentPicker }) =>
  documentPicker.dialogs.getSavedFile().bytes.toString('utf8');

async function exportEntries(entries, region) {
  const services = await createTestServices({
    now: '2027-01-13T10:00',
    region,
  });
  for (const entry of entries) {
    await services.money.addLedgerEntry({
      amountMinor: 100,
      sign: -1,
      currency: 'USD',
      at: services.clock.now(),
      ...entry,
    });
  }
  await services.backup.exportLedger();
  return readSavedText(services);
}

test('notes are exported under their notebooks, in the notebooks’ order', async () => {
  const services = await createTestServices({
    now: '2027-01-13T10:00',
    settings: { aiEnabled: false },
  });
  await createNote(services, ['# not *a* heading']);
  const note = await createRichNote(services);
  await services.notes.updateHeading(note.id, {
    title: 'Vet visit',
    summary: 'For Miso.',
  });
  await services.notes.moveNote(note.id, 'pets');

  await services.backup.exportNotes();

  expect(readSavedText(services).trim().split('\n\n')).toEqual([
    '# Inbox',
    '## \\# not \\*a\\* heading',
    '**2027-01-13 10:00 AM**',
    '\\# not \\*a\\* heading',
    '# Pets',
    '## Vet visit',
    'For Miso.',
    '- [ ] Carrier',
    'Reminder: 2027-01-15 9:00 AM  \nAmount: −\\$40.00 Deposit  \n1 photo, not in this file',
    '**2027-01-13 10:00 AM**',
    'Call the vet on 555 010 0123 on Friday, see example.com',
    '**2027-01-13 10:00 AM**',
    'Paid the \\$40 deposit',
  ]);
});

test('the ledger is UTF-8 with a byte order mark, CRLF and plain signed numbers', async () => {
  const csv = await exportEntries([
    { label: 'Café', amountMinor: 450, sign: -1 },
    { label: 'Salary', amountMinor: 100_000, sign: 1 },
  ]);

  expect(csv).toBe(
    '\uFEFFDate,Label,Amount,Currency,Notebook,Note\r\n' +
      '2027-01-13,Café,-4.50,USD,Expenses,Café\r\n' +
      '2027-01-13,Salary,1000.00,USD,Expenses,Salary\r\n',
  );
});

test('a region with a decimal comma gets semicolons between cells', async () => {
  const csv = await exportEntries(
    [{ label: 'Miete', amountMinor: 125_050, currency: 'EUR' }],
    { countryCode: 'DE' },
  );

  expect(csv).toContain('2027-01-13;Miete;-1250,50;EUR;Expenses;Miete');
});

test.each([
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['+1 guest', "'+1 guest"],
  ['-2.00+3', "'-2.00+3"],
  ['@home', "'@home"],
  ['Fish, "chips"', 'Fish, "chips"'],
])('the label %s is the text cell %s', async (label, expectedCell) => {
  const csv = await exportEntries([{ label }]);

  expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
    Label: expectedCell,
    Note: expectedCell,
  });
});

test.each([
  ['exportNotes', 'There are no notes to export yet.'],
  ['exportLedger', 'There are no amounts to export yet.'],
])(
  '%s of an empty app says that there is nothing to export',
  async (methodName, expectedMessage) => {
    const services = await createTestServices();

    await expect(services.backup[methodName]()).rejects.toThrow(
      expectedMessage,
    );
  },
);
