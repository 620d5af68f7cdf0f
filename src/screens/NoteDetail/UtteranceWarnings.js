import { AppText } from '../../components/common/AppText';
import {
  MAX_AMOUNT_MINOR,
  MIN_AMOUNT_MINOR,
  MINOR_UNITS_PER_MAJOR_UNIT,
} from '../../constants/limits';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';

/**
 * Explains a time or an amount that the app did not act on.
 *
 * @param {{pastTime?: string, outOfRangeAmount: ?string}} props Both as the user worded them.
 */
export function UtteranceWarnings({ pastTime, outOfRangeAmount }) {
  const styles = useStyles(buildStyles);
  const { formatNumber } = useFormatter();
  const formatLimit = amountMinor =>
    formatNumber(amountMinor / MINOR_UNITS_PER_MAJOR_UNIT);
  const warnings = [
    pastTime &&
      `No reminder was set, because “${pastTime}” had already passed.`,
    outOfRangeAmount &&
      `“${outOfRangeAmount}” wasn’t counted. An amount must be between ${formatLimit(MIN_AMOUNT_MINOR)} and ${formatLimit(MAX_AMOUNT_MINOR)}.`,
  ];

  return warnings.filter(Boolean).map(warning => (
    <AppText
      key={warning}
      variant="footnote"
      color="warning"
      style={styles.warning}
    >
      {warning}
    </AppText>
  ));
}

const buildStyles = ({ colors }) => ({
  warning: {
    marginTop: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.badge,
    backgroundColor: colors.warningTint,
    overflow: 'hidden',
  },
});
