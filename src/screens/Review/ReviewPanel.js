import { isSameDay } from 'date-fns/isSameDay';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ReviewTextCard } from './ReviewTextCard';
import { StatisticsCard } from './StatisticsCard';

const GENERATING_LABEL = 'Generating…';

/** With AI on: the period's statistics and Generate, or its stored review and Share. */
export function ReviewPanel({ overview }) {
  const { range, figures, review } = overview;
  const { review: reviewService, haptics, screenReader } = useServices();
  const generation = useAction(
    async () => {
      await reviewService.generateReview(range);
      haptics.trigger('success');
      screenReader.announce('Your review is ready');
    },
    { failureMessage: 'Something went wrong. Try again.', isInline: true },
  );
  const { errorMessage } = generation;
  useAnnouncement(errorMessage);

  return (
    <>
      {review ? (
        <ReviewTextCard review={review} />
      ) : (
        <StatisticsCard figures={figures} />
      )}
      {errorMessage && (
        <Notice
          icon={TriangleAlert}
          tone="danger"
          title="Couldn’t generate the review"
          message={errorMessage}
        />
      )}
      {review ? (
        <StoredReviewActions overview={overview} generation={generation} />
      ) : (
        <GenerateAction generation={generation} />
      )}
    </>
  );
}

function GenerateAction({ generation }) {
  const { isRunning, errorMessage, run } = generation;
  if (errorMessage) {
    return <Button label="Try again" icon={RotateCw} onPress={run} />;
  }
  return (
    <View style={styles.generate}>
      <Button
        label={isRunning ? GENERATING_LABEL : 'Generate review'}
        icon={Sparkles}
        isBusy={isRunning}
        onPress={run}
      />
      <Hint text="A short look back, with one next step." />
    </View>
  );
}

function StoredReviewActions({
  overview: { range, figures, review },
  generation,
}) {
  const { review: reviewService } = useServices();
  const isLargeText = useIsLargeText();
  const sharing = useAction(() => reviewService.shareReview(review, range), {
    failureMessage: 'The review couldn’t be shared. Try again.',
  });
  return (
    <>
      <ReviewAge review={review} dailyCounts={figures.dailyCounts} />
      <View style={[styles.buttons, !isLargeText && styles.buttonRow]}>
        <Button
          label={generation.isRunning ? GENERATING_LABEL : 'Generate again'}
          icon={RotateCw}
          variant="outline"
          isBusy={generation.isRunning}
          onPress={generation.run}
          style={!isLargeText && styles.rowButton}
        />
        <Button
          label="Share"
          icon={Share}
          onPress={sharing.run}
          style={!isLargeText && styles.rowButton}
        />
      </View>
    </>
  );
}

/** A stored review does not follow later edits, so an older one says so. */
function ReviewAge({ review, dailyCounts }) {
  const { formatDate } = useFormatter();
  const now = useNow();
  if (!shallow(review.dailyCounts, dailyCounts)) {
    return <Hint text="Your notes have changed since this review." />;
  }
  return isSameDay(review.createdAt, now) ? null : (
    <Hint text={`Generated on ${formatDate(review.createdAt, now)}.`} />
  );
}

function Hint({ text }) {
  return (
    <AppText variant="footnote" color="textSecondary" align="center">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  generate: { gap: 12, marginTop: 12 },
  buttons: { gap: 8, marginTop: 4 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  // The width of "Generate again", so that the buttons stack before a label wraps.
  rowButton: { flexGrow: 1, flexBasis: 164 },
});
