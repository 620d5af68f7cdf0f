import Hash from 'lucide-react-native/icons/hash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { StyleSheet } from 'react-native';
import { InfoCard } from '../../components/common/InfoCard';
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
      <InfoCard rows={TIPS} style={styles.card} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 16 },
  card: { marginHorizontal: SCREEN_MARGIN },
});
