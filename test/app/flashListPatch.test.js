import { FlashList } from '@shopify/flash-list';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';

test('FlashList ignores the layout event of a row that has been removed', () => {
  jest.useFakeTimers();
  const layoutHandlers = [];
  function Cell({ index, ...viewProps }) {
    layoutHandlers[index] = viewProps.onLayout;
    return <View {...viewProps} />;
  }
  const createList = data => (
    <FlashList
      data={data}
      renderItem={() => null}
      CellRendererComponent={Cell}
    />
  );
  const { rerender } = render(createList(['taxi', 'coffee']));
  rerender(createList(['taxi']));

  const event = { nativeEvent: { layout: { width: 390, height: 68 } } };

  expect(() => layoutHandlers[1](event)).not.toThrow();
});
