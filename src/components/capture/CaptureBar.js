import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { Button } from '../common/Button';

export function CaptureBar({ onOpenKeyboard }) {
  return (
    <Button
      label="Type"
      accessibilityLabel="Type a note"
      icon={KeyboardIcon}
      variant="outline"
      onPress={onOpenKeyboard}
    />
  );
}
