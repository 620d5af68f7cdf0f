import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { Button } from '../../components/common/Button';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

/** Ends first run and opens Home, with the type sheet open while the voice `model` is not ready. */
export function StartButton({ model, style }) {
  const navigation = useNavigation();
  const { settings } = useServices();
  const completeFirstRun = useAction(async () => {
    await settings.update({ hasCompletedFirstRun: true });
    navigation.replace('Tabs', {
      screen: 'Home',
      params: { isTyping: !model.isReady },
    });
  });

  return (
    <Button
      label={model.isReady ? 'Start talking' : 'Start typing now'}
      icon={model.isReady ? Mic : Keyboard}
      variant={model.status === 'error' ? 'tinted' : 'primary'}
      onPress={completeFirstRun.run}
      style={style}
    />
  );
}
