import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { SIGN_NAMES } from '../../services/money/validateEntry';

/** The props of a button that flips `entry` between income and expense. */
export function useSignFlip(entry) {
  const { money, haptics } = useServices();
  const flip = useAction(async () => {
    await money.flipSign(entry.id);
    haptics.trigger('selection');
  });
  const oppositeName = SIGN_NAMES[-entry.sign].toLowerCase();
  return {
    icon: ArrowUpDown,
    accessibilityLabel: `${SIGN_NAMES[entry.sign]}, change ${entry.label} to ${oppositeName}`,
    onPress: flip.run,
  };
}
