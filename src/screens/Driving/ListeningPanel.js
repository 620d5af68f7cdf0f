import { ActivityIndicator, View } from 'react-native';
import { LiveTranscript } from '../../components/capture/LiveTranscript';
import { RecordingTimer } from '../../components/capture/RecordingTimer';
import { StaticWaveform } from '../../components/common/StaticWaveform';
import { useAppTheme } from '../../context/AppearanceContext';
import { useSpeechState } from '../../hooks/useSpeechState';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { DrivingText } from './DrivingText';

const CAPTIONS = {
  held: 'Release to save',
  locked: 'Stop talking to save',
  finishing: 'One moment…',
};
const BAR_WIDTH = 14;
/** Each bar's share of the full height. */
const BAR_WEIGHTS = [0.1, 0.3, 0.6, 0.45, 0.85, 1, 0.7, 0.9, 0.5, 0.25, 0.1];

/** The content of the driving button during a recording. */
export function ListeningPanel({ phase, layout }) {
  const styles = useStyles(buildStyles);
  const { colors } = useAppTheme();
  const isFinishing = phase === 'finishing';
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        {isFinishing ? (
          <ActivityIndicator color={colors.drivingFill} />
        ) : (
          <View style={styles.dot} />
        )}
        <DrivingText variant="title2">
          {isFinishing ? 'Finishing' : 'Listening'}
        </DrivingText>
        <RecordingTimer
          variant="title2"
          weight="medium"
          maxFontSizeMultiplier={1}
        />
      </View>
      <View style={styles.body}>
        <LevelBars {...layout.waveform} />
        <LiveTranscript
          variant={layout.titleVariant}
          align="center"
          lineCount={2}
          placeholder={isFinishing ? 'Writing it down' : 'Start talking'}
        />
      </View>
      <DrivingText variant="title2" weight="bold" color="drivingFill">
        {CAPTIONS[phase]}
      </DrivingText>
    </View>
  );
}

/** The newest input level is in the middle, and older ones move outward. */
function LevelBars({ height, barGap, marginVertical }) {
  const styles = useStyles(buildStyles);
  const levels = useSpeechState(state => state.levels);
  const middleIndex = (BAR_WEIGHTS.length - 1) / 2;
  const heights = BAR_WEIGHTS.map((weight, index) => {
    const level = levels.at(-1 - Math.abs(index - middleIndex));
    return BAR_WIDTH + weight * Math.sqrt(level) * (height - BAR_WIDTH);
  });
  return (
    <View style={[styles.bars, { height, marginVertical }]}>
      <StaticWaveform
        heights={heights}
        barWidth={BAR_WIDTH}
        gap={barGap}
        color="drivingFill"
      />
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  panel: { flex: 1, alignItems: 'center', paddingVertical: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.capsule,
    backgroundColor: colors.danger,
  },
  body: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  bars: { alignItems: 'center', justifyContent: 'center' },
});
