import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/common/AppText';
import { useAppTheme } from '../../context/AppearanceContext';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { createChartDays } from './createChartDays';

const BAR_SHAPES = {
  week: { width: 28, radius: 8, maxHeight: 82 },
  month: { width: 6, radius: 3, maxHeight: 152 },
};
const MIN_BAR_HEIGHT = 6;
const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 20;
const AXIS_GAP = 4;
/** Beyond this, seven weekday names no longer fit a small phone. */
const MAX_LABEL_FONT_SCALE = 1.15;

function describeChart(days, formatter) {
  const counts = days
    .filter(day => day.count > 0)
    .map(day => `${formatter.formatLongWeekdayDate(day.start)}: ${day.count}`);
  return `Daily captures. ${counts.join('. ') || 'None'}`;
}

/** A bar for the captures of each day in `range`. */
export function ActivityChart({ range, dailyCounts }) {
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const days = createChartDays(range, dailyCounts, {
    now: useNow(),
    formatter,
  });

  const shape = BAR_SHAPES[range.period];
  const maxCount = Math.max(...dailyCounts);
  const getBarHeight = count =>
    count === 0
      ? MIN_BAR_HEIGHT
      : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * shape.maxHeight);
  const baseline = LABEL_HEIGHT + getBarHeight(maxCount);
  const bars = days.map((day, index) => ({
    ...day,
    centerX: ((index + 0.5) * width) / days.length,
    height: getBarHeight(day.count),
  }));

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={describeChart(days, formatter)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.chart, width === 0 && styles.unmeasured]}
    >
      <Svg width={width} height={baseline}>
        {bars.map(bar => (
          <Rect
            key={bar.start}
            x={bar.centerX - shape.width / 2}
            y={baseline - bar.height}
            width={shape.width}
            height={bar.height}
            rx={Math.min(shape.radius, bar.height / 2)}
            fill={bar.count > 0 ? colors.accent : colors.border}
          />
        ))}
      </Svg>
      {bars.map(bar => (
        <BarLabels key={bar.start} bar={bar} baseline={baseline} />
      ))}
    </View>
  );
}

function BarLabels({ bar, baseline }) {
  const left = bar.centerX - LABEL_WIDTH / 2;
  const textProps = {
    variant: 'caption',
    align: 'center',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  };
  return (
    <>
      {bar.hasValueLabel && (
        <AppText
          {...textProps}
          style={[
            styles.label,
            { left, top: baseline - bar.height - LABEL_HEIGHT },
          ]}
        >
          {bar.count}
        </AppText>
      )}
      {bar.axisLabel && (
        <AppText
          {...textProps}
          weight={bar.isToday ? 'bold' : 'medium'}
          color={bar.isToday ? 'primary' : 'textSecondary'}
          style={[styles.label, { left, top: baseline + AXIS_GAP }]}
        >
          {bar.axisLabel}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: 16, paddingBottom: AXIS_GAP + LABEL_HEIGHT },
  unmeasured: { opacity: 0 },
  label: { position: 'absolute', width: LABEL_WIDTH, paddingTop: 2 },
});
