import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ErrorText } from '../../components/common/ErrorText';
import { TextField } from '../../components/common/TextField';
import { SCREEN_MARGIN } from '../../theme/layout';
import { ConnectionTest } from './ConnectionTest';
import { KeyField } from './KeyField';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};
const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' };

/** @param {{form: object}} props The result of `useServerForm`. */
export function ServerForm({ form }) {
  const getFieldProps = name => ({
    ...VERBATIM_INPUT_PROPS,
    ...form.getFieldProps(name),
  });

  return (
    <View style={styles.form}>
      <AppText color="textSecondary" style={styles.introduction}>
        Use a language model on a chat-completions server that you run or trust.
      </AppText>
      <TextField
        label="Address"
        placeholder="ai.example.com"
        inputMode="url"
        onSubmitEditing={() => form.focusField('model')}
        {...NEXT_KEY_PROPS}
        {...getFieldProps('address')}
      />
      <TextField
        label="Model"
        placeholder="Its name on the server"
        onSubmitEditing={() => form.focusField('key')}
        {...NEXT_KEY_PROPS}
        {...getFieldProps('model')}
      />
      <KeyField
        url={form.url}
        onKeyRemoved={form.clearTestResult}
        returnKeyType="done"
        {...getFieldProps('key')}
      />
      <View style={styles.actions}>
        <ConnectionTest
          result={form.testResult}
          isRunning={form.isTesting}
          onPress={form.testConnection}
        />
        <ErrorText message={form.saveErrorMessage} />
        <Button
          label="Save"
          isDisabled={!form.hasChanges}
          isBusy={form.isSaving}
          onPress={form.saveServer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  introduction: { paddingHorizontal: 4 },
  actions: { gap: 8 },
});
