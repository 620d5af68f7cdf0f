import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { layoutTransition } from '../../theme/motion';
import { splitByEntities } from './splitByEntities';

const SOURCES = {
  voice: { icon: Mic, label: 'Spoken' },
  keyboard: { icon: KeyboardIcon, label: 'Typed' },
};

/** On a narrow screen, wraps a date and time before the hour rather than before AM or PM. */
const joinDayPeriod = time => time.replace(/ ([AP]M)$/, '\u00A0$1');

/** One utterance with its `entities` colored, `actions` beside its time, and `children` below its text. */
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
        <View style={!isLargeText && styles.headerRow}>
          <AppText
            variant="footnote"
            weight="medium"
            color="textSecondary"
            accessibilityLabel={`${source.label} ${time}`}
            style={styles.time}
          >
            {joinDayPeriod(time)}
          </AppText>
          {actions}
        </View>
        <AppText selectable>
          {splitByEntities(utterance.text, entities).map(
            ({ text, isEntity }, index) =>
              isEntity ? (
                <AppText key={index} color="primary">
                  {text}
                </AppText>
              ) : (
                text
              ),
          )}
        </AppText>
        {children}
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
  },
  time: { flexShrink: 1 },
});
