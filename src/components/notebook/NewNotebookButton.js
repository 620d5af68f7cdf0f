import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../common/Button';

export function NewNotebookButton({ onPress }) {
  return (
    <Button
      label="New"
      accessibilityLabel="New notebook"
      icon={Plus}
      variant="tinted"
      size="capsule"
      onPress={onPress}
    />
  );
}
