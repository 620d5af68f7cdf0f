import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { InfoCard } from '../../components/common/InfoCard';

const ROWS = [
  {
    icon: ShieldCheck,
    hue: 'green',
    title: 'Kept on this phone',
    detail: 'Your notes and photos are stored only here, with no account.',
  },
  {
    icon: Mic,
    hue: 'blue',
    title: 'Your voice stays private',
    detail: 'Audio is never saved or sent. Text is sent only in Server mode.',
  },
  {
    icon: CloudOff,
    hue: 'amber',
    title: 'No automatic backup',
    detail:
      'Your phone’s cloud backup skips Saykeep, so use Back up to keep a copy.',
  },
];

export function PrivacyCard({ style }) {
  return <InfoCard rows={ROWS} style={style} />;
}
