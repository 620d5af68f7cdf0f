import { useScrollToTop } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useIsReviewDue } from '../../hooks/useIsReviewDue';
import { useSettings } from '../../hooks/useSettings';
import { CARD_GAP, SCREEN_MARGIN } from '../../theme/layout';
import { PeriodCard } from './PeriodCard';
import { PeriodDetails } from './PeriodDetails';
import { ReviewHeader } from './ReviewHeader';
import { useReviewOverview } from './useReviewOverview';

/** Opens on the current period of the review cadence, also after the cadence changes. */
export function ReviewScreen() {
  const { reviewCadence } = useSettings();
  return <PeriodBrowser key={reviewCadence} cadence={reviewCadence} />;
}

function PeriodBrowser({ cadence }) {
  const [selection, setSelection] = useState({ period: cadence, offset: 0 });
  const { data: overview, isError, refetch } = useReviewOverview(selection);
  const isReviewDue = useIsReviewDue();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const isOpeningPeriod =
    selection.period === cadence && selection.offset === 0;
  const stepPeriod = step =>
    setSelection(({ period, offset }) => ({
      period,
      offset: Math.min(0, offset + step),
    }));

  return (
    <Screen>
      {/* The header scrolls too, because it is two rows high on a small phone or with large text. */}
      <ScrollView ref={scrollRef} contentContainerStyle={styles.page}>
        <ReviewHeader
          period={selection.period}
          onChangePeriod={period => setSelection({ period, offset: 0 })}
        />
        <View style={styles.content}>
          {isReviewDue && isOpeningPeriod && (
            <Notice
              icon={Sparkles}
              tone="primary"
              title={`Last ${cadence} is ready to review`}
              action={{
                label: 'Open',
                accessibilityLabel: `Open last ${cadence}`,
                onPress: () => stepPeriod(-1),
              }}
              style={styles.dueNotice}
            />
          )}
          {overview ? (
            <>
              <PeriodCard overview={overview} onStep={stepPeriod} />
              <PeriodDetails overview={overview} />
            </>
          ) : (
            <LoadingState isError={isError} onRetry={refetch} />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
  dueNotice: { paddingVertical: 4 },
});
