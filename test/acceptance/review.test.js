import { screen } from '@testing-library/react-native';
import { createTestServices } from '../helpers/createTestServices';
import { captureAndOrganize } from '../helpers/notes';
import { pressControl, renderApp } from '../helpers/renderApp';

test('acceptance 11: a weekly review shows the chart and four sections, and Share opens the share sheet', async () => {
  const services = await createTestServices();
  await captureAndOrganize(services, 'call the plumber tomorrow at 3pm');
  await captureAndOrganize(services, 'taxi, 45');
  await renderApp(services);
  await pressControl('Review');

  await pressControl('Generate review');
  await pressControl('Share');

  expect(
    screen.getByLabelText('Daily captures. Wednesday, Jan 13: 2'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Focus. Your 2 notes were split evenly between Expenses and Repairs.',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Overdue. Nothing is overdue. You’re up to date.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Spending. You spent $45.00, all of it on “Taxi”.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Next step. Call the plumber on Thursday at 3:00 PM.',
    ),
  ).toBeOnTheScreen();
  expect(services.deviceLog.listValues('shareText')).toEqual([
    expect.stringContaining(
      'NEXT STEP\nCall the plumber on Thursday at 3:00 PM.',
    ),
  ]);
});
