const TRIP_ENTRIES = [
  [
    'Deposit for the apartment on Oak Street',
    -1_000_000_000,
    'USD',
    '2027-01-12',
  ],
  ['Tram pass', -1250, 'EUR', '2027-01-11'],
  ['Hotel refund', 8000, 'GBP', '2027-01-02'],
  ['Bonus', 150_000, 'USD', '2026-12-20'],
];

async function addTripEntries(app) {
  for (const [label, signedAmountMinor, currency, date] of TRIP_ENTRIES) {
    await app.callService('money.addLedgerEntry', {
      label,
      currency,
      amountMinor: Math.abs(signedAmountMinor),
      sign: Math.sign(signedAmountMinor),
      at: Date.parse(`${date}T17:00Z`),
    });
  }
}

async function addNoteWithoutAmount(app) {
  const { noteId } = await app.callService('capture.captureNote', {
    text: 'Ask the hotel for a receipt',
    source: 'voice',
  });
  await app.callService('notes.moveNote', noteId, 'expenses');
}

async function openLedger(app) {
  await app.press('Notebooks');
  await app.press(/^Expenses, running total/);
  await app.getControl('Add amount').waitFor();
}

async function openAmountSheet(app) {
  await openLedger(app);
  await app.press('Add amount');
}

async function editTaxiFare(app) {
  await openLedger(app);
  await app.press('Edit amount, −$45.00');
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  { name: 'ledger', hasSampleNotes: true, run: openLedger },
  { name: 'ledger-empty', run: openLedger },
  {
    name: 'ledger-negative-with-currencies',
    async prepare(app) {
      await addTripEntries(app);
      await addNoteWithoutAmount(app);
    },
    run: openLedger,
  },
  {
    name: 'notebooks-negative-with-currencies',
    prepare: addTripEntries,
    async run(app) {
      await app.press('Notebooks');
      await app.waitForText(/^Other currencies/);
    },
  },
  {
    name: 'ledger-notes-without-amount',
    prepare: addNoteWithoutAmount,
    async run(app) {
      await openLedger(app);
      await app.pressText('1 note without an amount');
      await app.waitForText('This week');
    },
  },
  { name: 'amount-edit', hasSampleNotes: true, run: editTaxiFare },
  {
    name: 'amount-delete',
    hasSampleNotes: true,
    async run(app) {
      await editTaxiFare(app);
      await app.press('Delete amount');
    },
  },
  {
    name: 'amount-refused',
    async run(app) {
      await openAmountSheet(app);
      await app.fill('Amount', '25,000,000');
      await app.press('Save');
      await app.waitForText('An amount can be up to 10,000,000.');
    },
  },
  {
    name: 'amount-currency',
    async run(app) {
      await openAmountSheet(app);
      await app.press('Currency, USD');
    },
  },
];
