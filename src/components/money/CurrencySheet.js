import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CURRENCY_NAMES, getCurrencyName } from '../../constants/currencies';
import { useSettings } from '../../hooks/useSettings';
import { SCREEN_MARGIN } from '../../theme/layout';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { MenuRow } from '../common/MenuRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];
const CURRENCIES_BY_NAME = Object.keys(CURRENCY_NAMES).sort((first, second) =>
  CURRENCY_NAMES[first] < CURRENCY_NAMES[second] ? -1 : 1,
);

function listCurrencies(leadingCodes, query) {
  const codes = new Set([
    ...leadingCodes,
    ...COMMON_CURRENCIES,
    ...CURRENCIES_BY_NAME,
  ]);
  const searchText = query.trim().toLowerCase();
  return [...codes].filter(code =>
    `${code} ${getCurrencyName(code)}`.toLowerCase().includes(searchText),
  );
}

/** Calls `onSelect` with the ISO code that the user taps, then closes. `value` is listed first. */
export function CurrencySheet({ value, onSelect, onClose }) {
  function selectCurrency(code) {
    onClose();
    onSelect(code);
  }

  return (
    <Sheet title="Choose" accent="currency" hasOwnList onClose={onClose}>
      <CurrencyList value={value} onSelect={selectCurrency} />
    </Sheet>
  );
}

function CurrencyList({ value, onSelect }) {
  const { currency: defaultCurrency } = useSettings();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label="Search currencies"
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
      <FlatList
        data={listCurrencies([value, defaultCurrency], query)}
        keyExtractor={code => code}
        renderItem={({ item: code }) => (
          <MenuRow
            label={getCurrencyName(code)}
            detail={code}
            isSelected={code === value}
            onPress={() => onSelect(code)}
          />
        )}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No such currency"
            message="Try its three-letter code, such as EUR."
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </>
  );
}

function RowDivider() {
  return <Divider inset={SCREEN_MARGIN} />;
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
  list: { flex: 1 },
});
