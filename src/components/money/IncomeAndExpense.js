import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { IconLabel } from '../common/IconLabel';
import { AmountText } from './AmountText';

/** The two cells below a running total. `total` is a `CurrencyTotal`. */
export function IncomeAndExpense({ total }) {
  const styles = useStyles(buildStyles);
  const { incomeMinor, expenseMinor, currency } = total;
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <IconLabel icon={ArrowDownLeft} label="Income" />
        <AmountText
          variant="headline"
          compactVariant="footnote"
          weight="bold"
          signedAmountMinor={incomeMinor}
          currency={currency}
        />
      </View>
      <View style={styles.divider} />
      <View style={styles.cell}>
        <IconLabel icon={ArrowUpRight} label="Expense" />
        <AmountText
          variant="headline"
          compactVariant="footnote"
          weight="bold"
          signedAmountMinor={-expenseMinor}
          currency={currency}
        />
      </View>
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  cell: {
    flex: 1,
    gap: 1,
    paddingLeft: 16,
    paddingRight: 6,
    paddingVertical: 12,
  },
  divider: { width: 1, backgroundColor: colors.border },
});
