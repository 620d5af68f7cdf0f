export const TAXI_ENTRY = {
  amountMinor: 4500,
  sign: -1,
  currency: 'USD',
  label: 'Taxi',
  at: Date.parse('2027-01-13T09:00'),
};

/** Adds `TAXI_ENTRY` with `values` over it, and resolves with its note's detail. */
export async function addToLedger(services, values) {
  const { noteId } = await services.money.addLedgerEntry({
    ...TAXI_ENTRY,
    ...values,
  });
  return services.notes.getNote(noteId);
}

/** The first page of the ledger. */
export async function listEntries(services) {
  return (await services.money.listEntries()).items;
}
