import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { VoiceModelProgressCard } from '../../components/voiceModel/VoiceModelProgressCard';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { CARD_GAP, SCREEN_MARGIN } from '../../theme/layout';
import { ModelProblemCard } from './ModelProblemCard';

/** The voice model's state, and the button that leads to Home. */
export function FirstRunFooter({ model, hasProblem }) {
  const navigation = useNavigation();
  const { settings } = useServices();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + 8, SCREEN_MARGIN);
  const completeFirstRun = useAction(async () => {
    await settings.update({ hasCompletedFirstRun: true });
    navigation.replace('Tabs', {
      screen: 'Home',
      params: { isTyping: !model.isReady },
    });
  });

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {hasProblem ? (
        <ModelProblemCard model={model} />
      ) : (
        <VoiceModelProgressCard model={model} />
      )}
      <Button
        label={model.isReady ? 'Start talking' : 'Start typing now'}
        icon={model.isReady ? Mic : Keyboard}
        variant={model.status === 'error' ? 'tinted' : 'primary'}
        onPress={completeFirstRun.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
});
