import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import {
  createTestAdapters,
  testConfig,
} from '../../../test/helpers/createTestServices';
import { pressControl } from '../../../test/helpers/renderApp';
import { createServices } from '../../services/createServices';

function launchApp(adapters) {
  render(<App services={createServices({ adapters, config: testConfig })} />);
}

test('a database from a newer version asks for an update', async () => {
  const adapters = await createTestAdapters();
  adapters.sqlite.query('PRAGMA user_version = 99');

  launchApp(adapters);

  expect(
    await screen.findByText(/Update the app to open them/),
  ).toBeOnTheScreen();
});

test('Try again opens the app once storage works', async () => {
  const adapters = await createTestAdapters();
  adapters.writeFaults.failWrite(0);
  launchApp(adapters);

  await pressControl('Try again');

  expect(await screen.findByLabelText('Start typing now')).toBeOnTheScreen();
});
