import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { abbreviateEndpointUrl } from '../../api/endpointUrl';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { selectServer } from '../../services/server/selectServer';

function createValues(server) {
  return {
    address: server ? abbreviateEndpointUrl(server.url) : '',
    model: server?.model ?? '',
    key: '',
  };
}

/** The server form's values, errors and actions. A field's error shows from the first Test or Save. */
export function useServerForm({ onSaved }) {
  const { server, organizing, config } = useServices();
  const savedValues = createValues(selectServer(useSettings(), config));
  const [values, setValues] = useState(savedValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [testedValues, setTestedValues] = useState(null);
  const inputsRef = useRef({});
  const parsed = server.parseForm(values);

  const testing = useAction(
    async () => {
      setTestedValues(values);
      await server.testConnection(values);
    },
    { failureMessage: 'Something went wrong. Try again.', isInline: true },
  );
  const saving = useAction(
    async () => {
      await server.saveServer(values);
      organizing.retryFailedNotes();
      onSaved();
    },
    { isInline: true },
  );

  const focusField = name => inputsRef.current[name].focus();

  function submitForm(action) {
    setIsSubmitted(true);
    if (parsed.isValid) {
      Keyboard.dismiss();
      action.run();
    } else {
      // Focus scrolls the field and its error into view.
      focusField(Object.keys(values).find(name => parsed.errorMessages[name]));
    }
  }

  const hasTestResult = testedValues === values && !testing.isRunning;
  return {
    url: parsed.server.url,
    hasChanges: !shallow(values, savedValues),
    getFieldProps: name => ({
      ref: input => {
        inputsRef.current[name] = input;
      },
      value: values[name],
      errorMessage: isSubmitted ? parsed.errorMessages[name] : undefined,
      onChangeText: text =>
        setValues(current => ({ ...current, [name]: text })),
    }),
    focusField,
    /** Null until the values on screen have been tested. */
    testResult: hasTestResult ? { errorMessage: testing.errorMessage } : null,
    clearTestResult: () => setTestedValues(null),
    isTesting: testing.isRunning,
    testConnection: () => submitForm(testing),
    isSaving: saving.isRunning,
    saveErrorMessage: saving.errorMessage,
    saveServer: () => submitForm(saving),
  };
}
