import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { InfoCard } from '../../components/common/InfoCard';

const ROWS = [
  {
    icon: Sparkles,
    hue: 'primary',
    title: 'To file a note',
    detail: 'Its text and time, your notebook names, and recent titles.',
  },
  {
    icon: ChartNoAxesColumn,
    hue: 'violet',
    title: 'To write a review',
    detail: 'Titles, summaries, what is due, and money totals.',
  },
  {
    icon: ShieldCheck,
    hue: 'green',
    title: 'Never',
    detail:
      'Audio or photos. A note added with AI off stays here until you tap Organize on it.',
  },
];

export function SentDataCard({ style }) {
  return <InfoCard rows={ROWS} style={style} />;
}
