import { createFormatter } from '../../utils/format/createFormatter';
import { describeRepeatRule } from './describeRepeatRule';

test.each([
  [{ frequency: 'weekly', weekday: 0 }, 'Every Sunday'],
  [{ frequency: 'monthly', dayOfMonth: 11 }, 'Monthly on the 11th'],
  [{ frequency: 'monthly', dayOfMonth: 31 }, 'Monthly on the 31st'],
  [{ frequency: 'yearly', month: 1, dayOfMonth: 29 }, 'Yearly on 29 Feb'],
])('%j reads "%s"', (rule, expectedText) => {
  const formatter = createFormatter({ countryCode: 'GB' });

  expect(describeRepeatRule(rule, formatter)).toBe(expectedText);
});
