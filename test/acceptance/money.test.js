import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeNote } from '../helpers/renderApp';

test('acceptance 5: after "taxi, 45" and "salary 1000" the Expenses total reads +955', async () => {
  await renderApp();

  await typeNote('taxi, 45');
  await typeNote('salary 1000');
  await pressControl('Notebooks');

  expect(await screen.findByText('+$955.00')).toBeOnTheScreen();
});
