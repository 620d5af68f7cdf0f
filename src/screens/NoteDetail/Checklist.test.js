import { fireEvent, screen } from '@testing-library/react-native';
import { dictate } from '../../../test/helpers/dictate';
import { renderNote } from '../../../test/helpers/openNote';
import { fillField, pressControl } from '../../../test/helpers/renderApp';
import { createVoiceServices } from '../../../test/helpers/speech';
import { ChecklistRow } from './ChecklistRow';

test('a ticked item moves to the end', async () => {
  await renderNote(['Buy milk, eggs and bread']);

  await pressControl('Milk');
  await screen.findByText('1 of 3 done');

  expect(screen.getAllByRole('checkbox').at(-1)).toHaveAccessibleName('Milk');
});

test('ticking one item re-renders one row', async () => {
  // A memoized component keeps its props object until it renders again.
  const listRowProps = () =>
    screen.UNSAFE_getAllByType(ChecklistRow.type).map(row => row.props);
  await renderNote(['Buy milk, eggs and bread']);
  const previousProps = listRowProps();

  await pressControl('Milk');
  await screen.findByText('1 of 3 done');

  const renderedProps = listRowProps().filter(
    props => !previousProps.includes(props),
  );
  expect(renderedProps.map(({ item }) => item.text)).toEqual(['Milk']);
});

test.each(['submitEditing', 'blur'])(
  '%s adds the typed item to a new list',
  async eventName => {
    await renderNote(['Lisbon is lovely in spring']);
    await pressControl('More');
    await pressControl('Start a list');

    await fillField('Add item', 'Passport');
    fireEvent(screen.getByLabelText('Add item'), eventName);

    expect(await screen.findByLabelText('Passport')).not.toBeChecked();
  },
);

test('leaving the screen adds the typed item', async () => {
  await renderNote(['Buy milk, eggs and bread']);
  await fillField('Add item', 'Lemons');

  await pressControl('Back');

  expect(await screen.findByText('+1 more')).toBeOnTheScreen();
});

test('a dictated sentence adds its items', async () => {
  const services = await createVoiceServices();
  await renderNote(['Buy milk, eggs and bread'], { services });

  await dictate(services, 'Also lemons and feta');

  expect(await screen.findByText('0 of 5 done')).toBeOnTheScreen();
});

test('an item can be removed after Edit', async () => {
  await renderNote(['Buy milk, eggs and bread']);

  await pressControl('Edit list');
  await pressControl('Remove Eggs');

  expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
});
