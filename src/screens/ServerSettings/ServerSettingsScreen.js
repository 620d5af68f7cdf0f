import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardDialog } from '../../components/common/DiscardDialog';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useSettings } from '../../hooks/useSettings';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/layout';
import { RemoveServerButton } from './RemoveServerButton';
import { SentDataCard } from './SentDataCard';
import { ServerForm } from './ServerForm';
import { useServerForm } from './useServerForm';

export function ServerSettingsScreen({ navigation }) {
  const { bottom } = useSafeAreaInsets();
  const { serverUrl } = useSettings();
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function finishEditing() {
    setIsConfirmingDiscard(false);
    setIsFinished(true);
  }

  const form = useServerForm({ onSaved: finishEditing });
  usePreventRemove(form.hasChanges && !isFinished, () =>
    setIsConfirmingDiscard(true),
  );

  // Going back waits for the render that lifts the guard above.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen>
      <NavigationBar title="Server" />
      <KeyboardAwareScrollView
        bottomOffset={MIN_TOUCH_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + SCREEN_MARGIN }}
      >
        <ServerForm form={form} />
        <SectionLabel label="What is sent" />
        <SentDataCard style={styles.card} />
        {serverUrl !== '' && (
          <RemoveServerButton
            onRemoved={finishEditing}
            style={styles.removeButton}
          />
        )}
      </KeyboardAwareScrollView>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={finishEditing}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN },
  removeButton: { marginHorizontal: SCREEN_MARGIN, marginTop: 20 },
});
