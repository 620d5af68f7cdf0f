import { useIsFocused } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import { useEffect, useState } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { HoldToTalk } from '../../components/capture/HoldToTalk';
import { Icon } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { showToast } from '../../components/common/Toast';
import { useAppTheme } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useRecordingPhase } from '../../hooks/useSpeechState';
import { SCREEN_MARGIN } from '../../theme/layout';
import { DrivingText } from './DrivingText';
import { ExitButton } from './ExitButton';
import { getDrivingLayout } from './getDrivingLayout';
import { IdlePanel } from './IdlePanel';
import { LastFiling } from './LastFiling';
import { ListeningPanel } from './ListeningPanel';

/** The colors invert during a recording, so that the state is clear at a glance. */
const IDLE_COLORS = {
  background: 'surface',
  foreground: 'textPrimary',
  button: 'drivingFill',
};
const RECORDING_COLORS = {
  background: 'drivingFill',
  foreground: 'onPrimary',
  button: 'surface',
};

export function DrivingScreen({ navigation }) {
  const { driving } = useServices();
  const { colors, isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState(useSafeAreaFrame());
  const isFocused = useIsFocused();
  const phase = useRecordingPhase();
  const isIdle = phase === 'idle';
  const { background, foreground, button } = isIdle
    ? IDLE_COLORS
    : RECORDING_COLORS;
  const layout = getDrivingLayout(size);
  const { isLandscape, buttonHeightRatio } = layout;

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    Keyboard.dismiss();
    return driving.enterMode();
  }, [driving, isFocused]);

  useBackButton(() => showToast('Hold the exit button to leave.'), isFocused);

  return (
    <Screen
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={{
        backgroundColor: colors[background],
        paddingBottom: insets.bottom,
      }}
    >
      {!isIdle && isFocused && (
        <StatusBar barStyle={isDark ? 'dark-content' : 'light-content'} />
      )}
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <View style={styles.summary}>
          <View style={styles.header}>
            {!isLandscape && (
              <Icon icon={CarFront} color={foreground} size={26} />
            )}
            <DrivingText
              variant="headline"
              color={foreground}
              role="heading"
              numberOfLines={1}
              style={styles.title}
            >
              Driving
            </DrivingText>
            <ExitButton color={foreground} onExit={() => navigation.goBack()} />
          </View>
          <LastFiling color={foreground} />
        </View>
        <HoldToTalk
          accessibilityLabel="Record a note while driving"
          onStart={driving.dictateNote}
          style={[
            styles.button,
            isLandscape
              ? styles.landscapeButton
              : { height: size.height * buttonHeightRatio },
            { backgroundColor: colors[button] },
          ]}
        >
          {isIdle ? (
            <IdlePanel layout={layout} />
          ) : (
            <ListeningPanel phase={phase} layout={layout} />
          )}
        </HoldToTalk>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  landscapeContent: { flexDirection: 'row', gap: 16 },
  summary: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 4,
  },
  title: { flex: 1 },
  // The content is replaced on touch-down, and iOS cancels a touch whose view is removed.
  button: { padding: 16, borderRadius: 40, pointerEvents: 'box-only' },
  landscapeButton: { width: '49%' },
});
