import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import {
  BADGE_ROW_TEXT_INSET,
  BadgeRow,
} from '../../components/common/BadgeRow';
import { Card } from '../../components/common/Card';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { SECTION_BADGES } from './sectionBadges';

/** Keeps the largest amount on one line on a small phone. */
const MAX_VALUE_FONT_SCALE = 1.5;

/** The period's figures, which need no AI. */
export function StatisticsCard({ figures }) {
  const { formatMoney, formatNumber } = useFormatter();
  const { currency } = useSettings();
  const spentAmounts = figures.moneyTotals
    .filter(total => total.expenseMinor > 0)
    .map(total => formatMoney(total.expenseMinor, total.currency));
  return (
    <Card dividerInset={BADGE_ROW_TEXT_INSET}>
      <StatisticRow
        badge={SECTION_BADGES.focus}
        label="Busiest notebook"
        value={figures.notebooks[0].name}
      />
      <StatisticRow
        badge={SECTION_BADGES.overdue}
        label="Overdue"
        value={formatNumber(figures.overdueCount)}
      />
      <StatisticRow
        badge={SECTION_BADGES.spending}
        label="Spent"
        value={spentAmounts.join('\n') || formatMoney(0, currency)}
        valueAlign="right"
      />
    </Card>
  );
}

function StatisticRow({ badge, label, value, valueAlign }) {
  return (
    <BadgeRow {...badge} accessibilityLabel={`${label}, ${value}`}>
      <View style={styles.text}>
        <AppText weight="medium">{label}</AppText>
        <AppText
          variant="headline"
          align={valueAlign}
          maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </AppText>
      </View>
    </BadgeRow>
  );
}

const styles = StyleSheet.create({
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  value: { flexShrink: 1 },
});
