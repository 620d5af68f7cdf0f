import { Card } from './Card';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

/** A sheet of choices that closes when one is pressed. `items` holds `MenuRow` props. */
export function MenuSheet({ items, onClose, ...sheetProps }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Card dividerInset={items[0].icon ? 48 : 16}>
        {items.map(item => (
          <MenuRow
            key={item.label}
            {...item}
            onPress={() => selectItem(item)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
