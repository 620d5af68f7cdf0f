import { screen } from '@testing-library/react-native';
import { renderApp, typeNote } from '../../../test/helpers/renderApp';

test('Home shows example phrases while there are no notes', async () => {
  await renderApp();

  expect(
    await screen.findByText('“Buy milk, eggs and bread”'),
  ).toBeOnTheScreen();
});

test('a typed note appears as a card in its notebook', async () => {
  await renderApp();

  await typeNote('buy cat food');

  expect(
    await screen.findByLabelText('Buy cat food, Shopping'),
  ).toBeOnTheScreen();
});
