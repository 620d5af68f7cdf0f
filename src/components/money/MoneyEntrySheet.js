import { endOfDay } from 'date-fns/endOfDay';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNow } from '../../context/NowContext';
import { LABEL_RULE, SIGN_NAMES } from '../../services/money/validateEntry';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { FormSheet } from '../common/FormSheet';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { DateTimeFields } from '../reminder/DateTimeFields';
import { AmountField } from './AmountField';
import { CurrencySheet } from './CurrencySheet';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { useMoneyEntryForm } from './useMoneyEntryForm';

const SIGN_OPTIONS = [
  { value: -1, label: SIGN_NAMES[-1], icon: ArrowUpRight },
  { value: 1, label: SIGN_NAMES[1], icon: ArrowDownLeft },
];

/** Edits or deletes `entry`, or adds an amount to the note `noteId`. With neither, it adds a note to Expenses. */
export function MoneyEntrySheet({ noteId, entry, onClose }) {
  const now = useNow();
  const scrollRef = useRef(null);
  const form = useMoneyEntryForm({
    noteId,
    entry,
    onSaved: onClose,
    onInvalidAmount: () => scrollRef.current.scrollTo({ y: 0 }),
  });
  const { values, updateValues, saving } = form;
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  function openOverlay(name) {
    Keyboard.dismiss();
    setOverlay(name);
  }

  return (
    <>
      <FormSheet
        title={entry ? 'Edit' : 'Add'}
        accent="amount"
        scrollRef={scrollRef}
        hasChanges={form.hasChanges}
        onClose={onClose}
        headerAction={
          entry && (
            <IconButton
              icon={Trash2}
              iconSize={20}
              color="danger"
              isFilled
              accessibilityLabel="Delete amount"
              onPress={() => openOverlay('delete')}
            />
          )
        }
        footer={
          <>
            <ErrorText message={saving.errorMessage} />
            <Button
              label="Save"
              isBusy={saving.isRunning}
              onPress={saving.run}
            />
          </>
        }
      >
        <AmountField
          value={values.amountText}
          onChangeText={form.setAmountText}
          errorMessage={form.amountError}
          autoFocus={!entry}
          currency={values.currency}
          onPressCurrency={() => openOverlay('currency')}
        />
        <SegmentedControl
          isOnCard
          options={SIGN_OPTIONS}
          value={values.sign}
          onChange={sign => updateValues({ sign })}
        />
        <TextField
          label="Label"
          placeholder="What was it for?"
          value={values.label}
          onChangeText={label => updateValues({ label })}
          characterLimit={LABEL_RULE.maxLength}
          errorMessage={form.labelError}
          returnKeyType="done"
        />
        <DateTimeFields
          hasTime={false}
          maximum={endOfDay(now).getTime()}
          value={values.at}
          onChange={at => updateValues({ at })}
        />
      </FormSheet>
      {overlay === 'currency' && (
        <CurrencySheet
          value={values.currency}
          onSelect={currency => updateValues({ currency })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteEntryDialog
          entry={entry}
          onDeleted={onClose}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
