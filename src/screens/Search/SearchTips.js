import Hash from 'lucide-react-native/icons/hash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SCREEN_MARGIN } from '../../theme/layout';

const TIPS = [
  {
    icon: SpellCheck,
    hue: 'blue',
    title: 'Any word you said',
    detail: 'Spelling doesn’t have to be exact',
  },
  {
    icon: MessageCircle,
    hue: 'violet',
    title: 'A question',
    detail: '“What did I say about the plumber?”',
  },
  {
    icon: Hash,
    hue: 'green',
    title: 'Part of a phone number',
    detail: 'Three digits are enough',
  },
];

/** Shown while there is no query. */
export function SearchTips() {
  return (
    <>
      <SectionLabel label="Find a note by" style={styles.label} />
      <Card dividerInset={64} style={styles.card}>
        {TIPS.map(({ icon, hue, title, detail }) => (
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
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 16 },
  card: { marginHorizontal: SCREEN_MARGIN },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
