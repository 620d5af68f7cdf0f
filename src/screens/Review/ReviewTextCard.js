import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { IconBadge } from '../../components/common/IconBadge';
import { useStyles } from '../../hooks/useStyles';
import { REVIEW_SECTION_LABELS } from '../../services/review/reviewSections';
import { ROW_TEXT_INSET, SECTION_BADGES } from './sectionBadges';

/** The four sections of a stored review. */
export function ReviewTextCard({ review }) {
  return (
    <Card>
      <Section review={review} field="focus" />
      <Divider inset={ROW_TEXT_INSET} />
      <Section review={review} field="overdue" />
      <Divider inset={ROW_TEXT_INSET} />
      <Section review={review} field="spending" />
      <Section review={review} field="nextStep" isHighlighted />
    </Card>
  );
}

function Section({ review, field, isHighlighted = false }) {
  const styles = useStyles(buildStyles);
  const label = REVIEW_SECTION_LABELS[field];
  return (
    <View
      accessible
      accessibilityLabel={`${label}. ${review[field]}`}
      style={[styles.section, isHighlighted && styles.highlighted]}
    >
      <IconBadge {...SECTION_BADGES[field]} />
      <View style={styles.text}>
        <AppText
          variant="overline"
          color={isHighlighted ? 'primary' : 'textSecondary'}
        >
          {label}
        </AppText>
        <AppText weight={isHighlighted ? 'semibold' : undefined}>
          {review[field]}
        </AppText>
      </View>
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  highlighted: { backgroundColor: colors.primaryTint },
  text: { flex: 1, gap: 3 },
});
