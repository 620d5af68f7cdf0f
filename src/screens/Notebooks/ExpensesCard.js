import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { buildCardStyle } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconBadge } from '../../components/common/IconBadge';
import { Touchable } from '../../components/common/Touchable';
import { AmountText } from '../../components/money/AmountText';
import { formatTotals } from '../../components/money/formatTotals';
import { IncomeAndExpense } from '../../components/money/IncomeAndExpense';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';

/** The Expenses notebook, as its running total, income and expense. */
export function ExpensesCard({ runningTotal, otherTotals, onPress }) {
  const styles = useStyles(buildStyles);
  const formatter = useFormatter();
  const { totalMinor, incomeMinor, expenseMinor, currency } = runningTotal;
  const hasOtherTotals = otherTotals.length > 0;
  const labelParts = [
    'Expenses',
    `running total ${formatter.formatSignedMoney(totalMinor, currency)}`,
    `income ${formatter.formatMoney(incomeMinor, currency)}`,
    `expense ${formatter.formatMoney(expenseMinor, currency)}`,
    hasOtherTotals &&
      `other currencies ${formatTotals(otherTotals, formatter)}`,
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <IconBadge icon={Wallet} hue="green" />
        <View style={styles.summary}>
          <View>
            <AppText variant="cardTitle">Expenses</AppText>
            <AppText variant="footnote" color="textSecondary">
              Running total
            </AppText>
          </View>
          <AmountText
            variant="title2"
            color="textPrimary"
            signedAmountMinor={totalMinor}
            currency={currency}
          />
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </View>
      <IncomeAndExpense total={runningTotal} />
      {hasOtherTotals && (
        <View style={styles.otherTotals}>
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.otherTotalsLabel}
          >
            Other currencies
          </AppText>
          {otherTotals.map(total => (
            <AmountText
              key={total.currency}
              variant="caption"
              signedAmountMinor={total.totalMinor}
              currency={total.currency}
            />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const buildStyles = theme => ({
  card: buildCardStyle(theme),
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 16,
    paddingRight: 12,
  },
  // A total that does not fit beside the name wraps below it.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    marginLeft: 12,
    marginRight: 4,
  },
  otherTotals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  otherTotalsLabel: { flexGrow: 1 },
});
