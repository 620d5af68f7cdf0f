import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';

/** The length of "+$100,000.00". A longer total does not fit a small phone at its usual size. */
const MAX_FULL_SIZE_LENGTH = 12;

/**
 * A signed amount on one line, in the success color when it is positive.
 * A long amount takes `compactVariant`, and any amount shrinks to fit.
 */
export function AmountText({
  signedAmountMinor,
  currency,
  variant,
  compactVariant,
  ...textProps
}) {
  const text = useFormatter().formatSignedMoney(signedAmountMinor, currency);
  const isCompact = compactVariant && text.length > MAX_FULL_SIZE_LENGTH;
  return (
    <AppText
      variant={isCompact ? compactVariant : variant}
      color={signedAmountMinor > 0 ? 'success' : 'textPrimary'}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    >
      {text}
    </AppText>
  );
}
