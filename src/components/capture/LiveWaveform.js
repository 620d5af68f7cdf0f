import { StyleSheet, View } from 'react-native';
import { useSpeechState } from '../../hooks/useSpeechState';
import { StaticWaveform } from '../common/StaticWaveform';

const BAR_WIDTH = 4;
const BAR_GAP = 5;
const MAX_BAR_HEIGHT = 64;
const UPCOMING_BAR_HEIGHTS = new Array(5).fill(BAR_WIDTH);

/** The last few seconds of input level, moving to the left. */
export function LiveWaveform({ color }) {
  const levels = useSpeechState(state => state.levels);
  const heights = levels.map(
    level => BAR_WIDTH + level * (MAX_BAR_HEIGHT - BAR_WIDTH),
  );
  return (
    <View style={styles.waveform}>
      <StaticWaveform
        heights={heights}
        barWidth={BAR_WIDTH}
        gap={BAR_GAP}
        color={color}
      />
      <StaticWaveform
        heights={UPCOMING_BAR_HEIGHTS}
        barWidth={BAR_WIDTH}
        gap={BAR_GAP}
        color="border"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: BAR_GAP,
    height: MAX_BAR_HEIGHT,
    overflow: 'hidden',
  },
});
