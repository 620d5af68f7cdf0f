import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { SectionLabel } from '../../components/common/SectionLabel';
import {
  AmountText,
  CARD_CONTENT_WIDTH_POINTS,
} from '../../components/money/AmountText';
import { IncomeAndExpense } from '../../components/money/IncomeAndExpense';
import { getCurrencyName } from '../../constants/currencies';
import { SCREEN_MARGIN } from '../../theme/layout';

/** The running total, then a total for each other currency. */
export function LedgerTotals({ runningTotal, otherTotals }) {
  return (
    <View style={styles.totals}>
      <Card style={styles.card}>
        <View accessible style={styles.runningTotal}>
          <AppText variant="overline" color="textSecondary">
            Running total
          </AppText>
          <AmountText
            variant="display"
            maxWidth={CARD_CONTENT_WIDTH_POINTS}
            color="textPrimary"
            signedAmountMinor={runningTotal.totalMinor}
            currency={runningTotal.currency}
          />
        </View>
        <IncomeAndExpense total={runningTotal} />
      </Card>
      {otherTotals.length > 0 && (
        <>
          <SectionLabel label="Other currencies" />
          <Card dividerInset={16} style={styles.card}>
            {otherTotals.map(({ currency, totalMinor }) => (
              <View key={currency} accessible style={styles.otherTotal}>
                <AppText weight="medium">{getCurrencyName(currency)}</AppText>
                <AmountText
                  variant="label"
                  isTabular
                  signedAmountMinor={totalMinor}
                  currency={currency}
                />
              </View>
            ))}
          </Card>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { paddingTop: 4 },
  card: { marginHorizontal: SCREEN_MARGIN },
  runningTotal: { gap: 6, padding: 16, paddingTop: 18 },
  otherTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
