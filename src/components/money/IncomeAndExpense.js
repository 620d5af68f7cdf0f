import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { IconLabel } from '../common/IconLabel';
import { AmountText } from './AmountText';

/** The two cells below a running total, stacked when either needs over half the width. `total` is a `CurrencyTotal`. */
export function IncomeAndExpense({ total }) {
  const styles = useStyles(buildStyles);
  const { incomeMinor, expenseMinor, currency } = total;
  return (
    <View style={styles.cells}>
      <AmountCell
        icon={ArrowDownLeft}
        label="Income"
        signedAmountMinor={incomeMinor}
        currency={currency}
      />
      <AmountCell
        icon={ArrowUpRight}
        label="Expense"
        signedAmountMinor={-expenseMinor}
        currency={currency}
      />
    </View>
  );
}

function AmountCell({ icon, label, ...amountProps }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.cell}>
      <IconLabel icon={icon} label={label} />
      <AmountText
        variant="headline"

        {...amountProps}
      />
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  // The background shows through the gaps as dividers, in a row and in a column.
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    paddingTop: 1,
    backgroundColor: colors.border,
  },
  cell: {
    flexGrow: 1,
    minWidth: '49.8%',
    gap: 1,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 12,
    backgroundColor: colors.surface,
  },
});
