import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';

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
  return (
    <Card dividerInset={64} style={style}>
      {ROWS.map(({ icon, hue, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconBadge icon={icon} hue={hue} />
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
