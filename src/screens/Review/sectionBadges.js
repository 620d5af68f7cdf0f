import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Clock from 'lucide-react-native/icons/clock';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';

/** `IconBadge` props of each section, shared by a review and the statistics that precede it. */
export const SECTION_BADGES = {
  focus: { icon: Target, hue: 'violet' },
  overdue: { icon: Clock, hue: 'red' },
  spending: { icon: Wallet, hue: 'green' },
  nextStep: { icon: ArrowRight, hue: 'solid' },
};
