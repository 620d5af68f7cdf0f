import { useFormatter } from '../../hooks/useFormatter';
import { limitFontScale, typography } from '../../theme/typography';
import { AppText } from '../common/AppText';

/** The width of a card's content on a 320-point phone. */
export const CARD_CONTENT_WIDTH_POINTS = 254;
/** What remains of it beside a badge and an icon. */
const ROW_CONTENT_WIDTH_POINTS = 178;
/** A generous average for the characters of an amount, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/**
 * A signed amount, in the success color when it is positive. It is never truncated: a
 * long one takes a smaller font to fit `maxWidth`. `adjustsFontSizeToFit` is not used,
 * because with a line height it can draw text at 4 points on iOS.
 */
export function AmountText({
  signedAmountMinor,
  currency,
  variant,
  maxWidth = ROW_CONTENT_WIDTH_POINTS,
  ...textProps
}) {
  const text = useFormatter().formatSignedMoney(signedAmountMinor, currency);
  const { fontSize } = typography[variant];
  const fittingScale =
    maxWidth / (text.length * CHARACTER_WIDTH_RATIO * fontSize);
  return (
    <AppText
      {...limitFontScale(variant, fittingScale)}
      color={signedAmountMinor > 0 ? 'success' : 'textPrimary'}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
