import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

/** The amount input, after a button that shows its `currency`. */
export function AmountField({ currency, onPressCurrency, ...fieldProps }) {
  return (
    <TextField
      label="Amount"
      placeholder="0"
      inputMode="decimal"
      leading={
        <Button
          label={currency}
          accessibilityLabel={`Currency, ${currency}`}
          icon={ChevronDown}
          variant="muted"
          onPress={onPressCurrency}
          style={styles.currency}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  currency: { flexDirection: 'row-reverse' },
});
