import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { SIGN_NAMES } from '../../services/money/validateEntry';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { NoteDetailRow } from '../note/NoteDetailRow';
import { AmountText } from './AmountText';
import { MoneyEntrySheet } from './MoneyEntrySheet';
import { useSignFlip } from './useSignFlip';

/** A money entry in a note's card. It flips its sign, and opens its own edit sheet. */
export function NoteMoneyRow({ entry }) {
  const { formatSignedMoney } = useFormatter();
  const flipButtonProps = useSignFlip(entry);
  const [isEditing, setIsEditing] = useState(false);
  const signedAmountMinor = entry.sign * entry.amountMinor;

  return (
    <>
      <NoteDetailRow
        accessibilityLabel={`Edit amount, ${formatSignedMoney(signedAmountMinor, entry.currency)}, ${entry.label}`}
        onPress={() => setIsEditing(true)}
        badge={<IconBadge icon={Wallet} hue="green" />}
        control={
          <Button
            label={SIGN_NAMES[entry.sign]}
            variant="muted"
            size="small"
            {...flipButtonProps}
          />
        }
      >
        <AmountText
          variant="cardTitle"
          signedAmountMinor={signedAmountMinor}
          currency={entry.currency}
        />
        <AppText variant="footnote" color="textSecondary">
          {entry.label}
        </AppText>
      </NoteDetailRow>
      {isEditing && (
        <MoneyEntrySheet entry={entry} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
