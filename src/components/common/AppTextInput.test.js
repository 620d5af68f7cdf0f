import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppTextInput } from './AppTextInput';

test('typed text is shown before the new value arrives', () => {
  render(<AppTextInput value="ca" onChangeText={jest.fn()} />);

  fireEvent.changeText(screen.getByDisplayValue('ca'), 'cat');

  expect(screen.getByDisplayValue('cat')).toBeOnTheScreen();
});

test('a new value replaces the typed text', () => {
  render(<AppTextInput value="ca" onChangeText={jest.fn()} />);
  fireEvent.changeText(screen.getByDisplayValue('ca'), 'cat');

  screen.rerender(<AppTextInput value="dog" onChangeText={jest.fn()} />);

  expect(screen.getByDisplayValue('dog')).toBeOnTheScreen();
});
