import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { StaticWaveform } from '../../components/common/StaticWaveform';
import { NotebookBadge } from '../../components/notebook/NotebookBadge';
import { BUILT_IN_NOTEBOOKS } from '../../constants/notebooks';

const WAVEFORM_HEIGHTS = [10, 22, 38, 28, 52, 34, 20, 30, 12];

const EXAMPLES = [
  {
    notebookId: 'shopping',
    phrase: 'Buy milk, eggs and bread',
    outcome: 'Starts a list in Shopping',
  },
  {
    notebookId: 'repairs',
    phrase: 'Call the plumber tomorrow at 3',
    outcome: 'Sets a reminder',
  },
  {
    notebookId: 'expenses',
    phrase: 'Taxi, 45 dollars',
    outcome: 'Adds to your Expenses total',
  },
  {
    notebookId: 'ideas',
    phrase: 'Idea: a tool library for our street',
    outcome: 'Goes to Ideas',
  },
];

export function HomeEmptyState({ style }) {
  return (
    <View style={style}>
      <View style={styles.introduction}>
        <StaticWaveform heights={WAVEFORM_HEIGHTS} />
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
      <Card dividerInset={66}>
        {EXAMPLES.map(({ notebookId, phrase, outcome }) => (
          <View key={notebookId} accessible style={styles.example}>
            <NotebookBadge
              notebook={BUILT_IN_NOTEBOOKS.find(({ id }) => id === notebookId)}
            />
            <View style={styles.exampleText}>
              <AppText variant="label">{`“${phrase}”`}</AppText>
              <AppText variant="footnote" color="textSecondary">
                {outcome}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: 8,
    paddingTop: 34,
    paddingBottom: 28,
  },
  title: { marginTop: 10 },
  example: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  exampleText: { flex: 1 },
});
