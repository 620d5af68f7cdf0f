import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { InfoCard } from '../../components/common/InfoCard';
import { StaticWaveform } from '../../components/common/StaticWaveform';
import { NOTEBOOK_ICONS } from '../../components/notebook/notebookIcons';
import { BUILT_IN_NOTEBOOKS } from '../../constants/notebooks';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const WAVEFORM_HEIGHTS = [10, 22, 38, 28, 52, 34, 20, 30, 12];

function createExample(notebookId, phrase, outcome) {
  const { icon, hue } = BUILT_IN_NOTEBOOKS.find(({ id }) => id === notebookId);
  return {
    icon: NOTEBOOK_ICONS[icon],
    hue,
    title: `“${phrase}”`,
    detail: outcome,
  };
}

const EXAMPLES = [
  createExample(
    'shopping',
    'Buy milk, eggs and bread',
    'Starts a list in Shopping',
  ),
  createExample('repairs', 'Call the plumber tomorrow at 3', 'Sets a reminder'),
  createExample('expenses', 'Taxi, 45 dollars', 'Adds to your Expenses total'),
  createExample(
    'ideas',
    'Idea: a tool library for our street',
    'Goes to Ideas',
  ),
];

export function HomeEmptyState({ style }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={style}>
      <View style={[styles.introduction, !isLargeText && styles.illustrated]}>
        {!isLargeText && <StaticWaveform heights={WAVEFORM_HEIGHTS} />}
        <AppText
          variant="title2"
          align="center"
          role="heading"
          style={styles.title}
        >
          What’s on your mind?
        </AppText>
        <AppText color="textSecondary" align="center">
          Hold the button and try one of these.
        </AppText>
      </View>
      <InfoCard rows={EXAMPLES} rowStyle={styles.example} />
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: 8,
    paddingBottom: 28,
  },
  illustrated: { paddingTop: 34 },
  title: { marginTop: 10 },
  example: { paddingVertical: 16 },
});
