import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import {
  formatTypedAmount,
  parseTypedAmount,
} from '../../services/money/typedAmount';
import { LABEL_RULE } from '../../services/money/validateEntry';
import { sanitizeLine } from '../../utils/text';
import { findTextError } from '../../utils/validateText';

function getInitialValues(entry, { settings, clock }, formatter) {
  if (!entry) {
    return {
      amountText: '',
      sign: -1,
      currency: settings.get().currency,
      label: '',
      at: clock.now(),
    };
  }
  const { amountMinor, sign, currency, label, at } = entry;
  return {
    amountText: formatTypedAmount(amountMinor, formatter),
    sign,
    currency,
    label,
    at,
  };
}

function saveEntry(money, { entry, noteId }, values) {
  if (entry) {
    return money.updateEntry(entry.id, values);
  }
  return noteId ? money.addEntry(noteId, values) : money.addLedgerEntry(values);
}

/** The values, errors and submission of `MoneyEntrySheet`. */
export function useMoneyEntryForm({ noteId, entry, onSaved, onInvalidAmount }) {
  const services = useServices();
  const formatter = useFormatter();
  const [initialValues] = useState(() =>
    getInitialValues(entry, services, formatter),
  );
  const [values, setValues] = useState(initialValues);
  const [amountError, setAmountError] = useState(null);
  const labelError = findTextError(
    sanitizeLine(values.label),
    LABEL_RULE,
  )?.message;

  const saving = useAction(
    async () => {
      const { amountMinor, errorMessage } = parseTypedAmount(
        values.amountText,
        values,
        formatter,
      );
      setAmountError(errorMessage);
      if (errorMessage) {
        onInvalidAmount();
      } else if (!labelError) {
        await saveEntry(
          services.money,
          { entry, noteId },
          { ...values, amountMinor },
        );
        onSaved();
      }
    },
    { isInline: true },
  );

  function updateValues(changes) {
    setValues(current => ({ ...current, ...changes }));
  }

  /** A sign or currency in the text sets its control, so that the form shows what it will save. */
  function setAmountText(amountText) {
    const { sign = values.sign, currency = values.currency } = parseTypedAmount(
      amountText,
      values,
      formatter,
    );
    updateValues({ amountText, sign, currency });
    setAmountError(null);
  }

  return {
    values,
    hasChanges: !shallow(values, initialValues),
    amountError,
    labelError,
    saving,
    updateValues,
    setAmountText,
  };
}
