import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { preventBreakInTime } from '../../components/note/lineBreaks';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';
import { layoutTransition } from '../../theme/motion';
import { UtteranceText } from './UtteranceText';

const SOURCES = {
  voice: { icon: Mic, label: 'Spoken' },
  keyboard: { icon: KeyboardIcon, label: 'Typed' },
};

/** One utterance, with `children` below its text. `actions` are beside its time or, in large text, last. */
export function TimelineEntry({
  utterance,
  entities,
  isLast,
  actions,
  children,
}) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const now = useNow();
  const time = useFormatter().formatDayAndTime(utterance.capturedAt, now);
  const source = SOURCES[utterance.source];

  return (
    <Animated.View layout={layoutTransition} style={styles.entry}>
      <View style={styles.markerColumn}>
        <View style={styles.sourceIcon}>
          <Icon icon={source.icon} color="textSecondary" size={14} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.body}>
        <View style={styles.headerRow}>
          <AppText
            variant="footnote"
            weight="medium"
            color="textSecondary"
            accessibilityLabel={`${source.label} ${time}`}
            style={styles.time}
          >
            {preventBreakInTime(time)}
          </AppText>
          {!isLargeText && actions}
        </View>
        <UtteranceText text={utterance.text} entities={entities} />
        {children}
        {isLargeText && actions}
      </View>
    </Animated.View>
  );
}

const buildStyles = ({ colors }) => ({
  entry: { flexDirection: 'row', gap: 12 },
  markerColumn: { alignItems: 'center', gap: 6, paddingTop: 8 },
  sourceIcon: {
    padding: 7,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceMuted,
  },
  connector: {
    flex: 1,
    width: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
  body: { flex: 1, paddingBottom: 4 },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
  time: { flexShrink: 1 },
});
