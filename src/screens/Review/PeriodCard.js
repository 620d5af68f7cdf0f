import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { formatRangeTitle } from '../../services/review/formatRangeTitle';
import { sumBy } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { ActivityChart } from './ActivityChart';

/** A larger date range does not fit between the arrows on a small phone. */
const MAX_HEADING_FONT_SCALE = 1.6;

/** The bars count captures, so their sum is named whenever merges make it differ from the notes. */
function describeActivity({ period, end }, { noteCount, dailyCounts }, now) {
  const isCurrent = now < end;
  if (noteCount === 0) {
    return isCurrent ? `This ${period}` : 'No notes';
  }
  const captureCount = sumBy(dailyCounts, count => count);
  const captures =
    captureCount > noteCount ? `, ${formatCount(captureCount, 'capture')}` : '';
  return `${formatCount(noteCount, 'note')}${captures}${isCurrent ? ' so far' : ''}`;
}

/** The period's name and chart. `onStep` receives -1 for the previous period and 1 for the next. */
export function PeriodCard({ overview, onStep }) {
  const { range, figures, hasEarlierNotes } = overview;
  const formatter = useFormatter();
  const now = useNow();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          iconSize={20}
          accessibilityLabel={`Previous ${range.period}`}
          isDisabled={!hasEarlierNotes}
          onPress={() => onStep(-1)}
        />
        <View style={styles.heading} aria-live="polite">
          <AppText
            variant="cardTitle"
            align="center"
            role="heading"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          >
            {formatRangeTitle(range, formatter, now)}
          </AppText>
          <AppText
            variant="footnote"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          >
            {describeActivity(range, figures, now)}
          </AppText>
        </View>
        <IconButton
          icon={ChevronRight}
          iconSize={20}
          accessibilityLabel={`Next ${range.period}`}
          isDisabled={now < range.end}
          onPress={() => onStep(1)}
        />
      </View>
      <ActivityChart range={range} dailyCounts={figures.dailyCounts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 10, paddingBottom: 8 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  heading: { flex: 1, gap: 1 },
});
