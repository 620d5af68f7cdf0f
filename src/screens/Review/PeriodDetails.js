import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { LinkButton } from '../../components/common/LinkButton';
import { useNow } from '../../context/NowContext';
import { useSettings } from '../../hooks/useSettings';
import { ReviewPanel } from './ReviewPanel';
import { StatisticsCard } from './StatisticsCard';

/** What follows the chart. */
export function PeriodDetails({ overview }) {
  const { range, figures } = overview;
  const navigation = useNavigation();
  const { aiEnabled } = useSettings();

  if (figures.noteCount === 0) {
    return <EmptyPeriod range={range} />;
  }
  if (aiEnabled) {
    // The key keeps one period's progress and failure from showing in another.
    return (
      <ReviewPanel
        key={`${range.period} ${range.startDate}`}
        overview={overview}
      />
    );
  }
  return (
    <>
      <StatisticsCard figures={figures} />
      <View style={styles.aiOffHint}>
        <AppText variant="footnote" color="textSecondary" align="center">
          Turn on AI organizing for a written review.
        </AppText>
        <LinkButton
          label="Open Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </>
  );
}

function EmptyPeriod({ range }) {
  const navigation = useNavigation();
  if (useNow() >= range.end) {
    return (
      <EmptyState
        icon={ChartNoAxesColumn}
        title="Nothing captured"
        message={`You didn’t add any notes that ${range.period}. Use the arrows to see another.`}
      />
    );
  }
  return (
    <EmptyState
      icon={ChartNoAxesColumn}
      title="Nothing captured yet"
      message={`Your review starts with the first note you add this ${range.period}.`}
      action={{
        label: 'Add a note',
        icon: Mic,
        onPress: () => navigation.navigate('Home'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  aiOffHint: { alignItems: 'center', marginTop: 12 },
});
