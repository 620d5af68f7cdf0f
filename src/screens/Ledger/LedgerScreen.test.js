import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';
import { pickDateTime } from '../../../test/helpers/pickDateTime';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../../test/helpers/renderApp';

/** Opens the ledger, with one note in Expenses for each of `texts`. */
async function openLedger(texts = []) {
  const services = await createTestServices();
  for (const text of texts) {
    const note = await createNote(services, [text]);
    await services.notes.moveNote(note.id, 'expenses');
  }
  await renderApp(services);
  await pressControl('Notebooks');
  await pressControl(/^Expenses, running total/);
  return services;
}

test('a period shows one subtotal for each currency', async () => {
  await openLedger(['taxi, 45', 'lunch, 10', 'Paid 12 euros for the tram']);

  expect(await screen.findByText('−$55.00 · −€12.00')).toBeOnTheScreen();
});

test('one tap flips a sign', async () => {
  await openLedger(['taxi, 45']);

  await pressControl('Expense, change Taxi to income');

  expect(
    await screen.findByLabelText('Edit amount, +$45.00'),
  ).toBeOnTheScreen();
});

test('a row opens its note', async () => {
  await openLedger(['taxi, 45']);

  await pressControl('Taxi, Today, Expenses');

  expect(await screen.findByLabelText('Move from Expenses')).toBeOnTheScreen();
});

test('the money row of a note flips the sign too', async () => {
  await openLedger(['taxi, 45']);
  await pressControl('Taxi, Today, Expenses');
  await screen.findByLabelText('Move from Expenses');

  await pressControl('Expense, change Taxi to income');

  expect(
    await screen.findByLabelText('Edit amount, +$45.00, Taxi'),
  ).toBeOnTheScreen();
});

test('an edited amount appears in its row', async () => {
  await openLedger(['taxi, 45']);
  await pressControl('Edit amount, −$45.00');

  await fillField('Amount', '12,50');
  await pressControl('Save');

  expect(
    await screen.findByLabelText('Edit amount, −$12.50'),
  ).toBeOnTheScreen();
});

test('a note stays reachable after its amount is deleted', async () => {
  await openLedger(['taxi, 45']);
  await pressControl('Edit amount, −$45.00');
  await pressControl('Delete amount');
  await pressControl('Delete');

  await userEvent.press(await screen.findByText('1 note without an amount'));

  expect(await screen.findByText('Taxi')).toBeOnTheScreen();
});

test('entries move to last week when a new week starts', async () => {
  const services = await openLedger(['taxi, 45']);
  await screen.findByText('This week');

  services.appState.setState('background');
  services.clock.setTime('2027-01-18T09:00');
  services.appState.setState('active');

  expect(await screen.findByText('Last week')).toBeOnTheScreen();
});

describe('adding an amount', () => {
  async function typeAmount(text) {
    const services = await openLedger();
    await pressControl('Add amount');
    await fillField('Amount', text);
    return services;
  }

  test('it is listed in Expenses with its label and date', async () => {
    await typeAmount('1,250.50');

    await fillField('Label', 'Rent');
    await pickDateTime('Date', '2027-01-12');
    await pressControl('Save');

    expect(
      await screen.findByLabelText('Rent, Yesterday, Expenses'),
    ).toBeOnTheScreen();
  });

  test('it takes the chosen sign and currency', async () => {
    await typeAmount('80');

    await pressControl('Income');
    await pressControl('Currency, USD');
    await fillField('Search currencies', 'indian');
    await pressControl('Indian rupee, INR');
    await pressControl('Save');

    expect(
      await screen.findByLabelText('Edit amount, +₹80.00'),
    ).toBeOnTheScreen();
  });

  test('a typed sign and currency symbol set their controls', async () => {
    await typeAmount('+€12');

    expect(await screen.findByLabelText('Currency, EUR')).toBeOnTheScreen();
    expect(screen.getByLabelText('Income')).toBeChecked();
  });

  test('an amount out of range is refused with the cause', async () => {
    await typeAmount('0');

    await pressControl('Save');

    expect(
      await screen.findByText('An amount must be at least 0.01.'),
    ).toBeOnTheScreen();
  });

  test('a failed save keeps the typed amount', async () => {
    const services = await typeAmount('45');
    services.writeFaults.fillDisk();

    await pressControl('Save');

    await screen.findByText(/out of storage/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
  });

  test('closing with a typed amount asks first', async () => {
    await typeAmount('45');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
