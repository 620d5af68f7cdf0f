import Layers from 'lucide-react-native/icons/layers';
import { IconLabel } from '../common/IconLabel';

/** The number of sentences in a merged note. Renders nothing for a single sentence. */
export function MergeCount({ utteranceCount }) {
  if (utteranceCount < 2) {
    return null;
  }
  return (
    <IconLabel
      icon={Layers}
      label={utteranceCount}
      accessibilityLabel={`${utteranceCount} merged`}
    />
  );
}
