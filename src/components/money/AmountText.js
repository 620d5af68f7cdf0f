import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';

/** A signed amount on one line, in the success color when it is positive. It shrinks to fit. */
export function AmountText({ signedAmountMinor, currency, ...textProps }) {
  const { formatSignedMoney } = useFormatter();
  return (
    <AppText
      color={signedAmountMinor > 0 ? 'success' : 'textPrimary'}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    >
      {formatSignedMoney(signedAmountMinor, currency)}
    </AppText>
  );
}
