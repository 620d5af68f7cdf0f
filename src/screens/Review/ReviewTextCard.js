import { AppText } from '../../components/common/AppText';
import {
  BADGE_ROW_TEXT_INSET,
  BadgeRow,
} from '../../components/common/BadgeRow';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { useStyles } from '../../hooks/useStyles';
import { REVIEW_SECTION_LABELS } from '../../services/review/reviewSections';
import { SECTION_BADGES } from './sectionBadges';

/** The four sections of a stored review. */
export function ReviewTextCard({ review }) {
  return (
    <Card>
      <Section review={review} field="focus" />
      <Divider inset={BADGE_ROW_TEXT_INSET} />
      <Section review={review} field="overdue" />
      <Divider inset={BADGE_ROW_TEXT_INSET} />
      <Section review={review} field="spending" />
      <Section review={review} field="nextStep" isHighlighted />
    </Card>
  );
}

function Section({ review, field, isHighlighted = false }) {
  const styles = useStyles(buildStyles);
  const label = REVIEW_SECTION_LABELS[field];
  return (
    <BadgeRow
      {...SECTION_BADGES[field]}
      accessibilityLabel={`${label}. ${review[field]}`}
      style={isHighlighted && styles.highlighted}
    >
      <AppText
        variant="overline"
        color={isHighlighted ? 'primary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText weight={isHighlighted ? 'semibold' : undefined}>
        {review[field]}
      </AppText>
    </BadgeRow>
  );
}

const buildStyles = ({ colors }) => ({
  highlighted: { backgroundColor: colors.primaryTint },
  label: { marginBottom: 3 },
});
