import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppLogo } from '../../components/AppLogo';
import { AccentTitle } from '../../components/common/AccentTitle';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { useVoiceModel } from '../../components/voiceModel/useVoiceModel';
import { VoiceModelProgressCard } from '../../components/voiceModel/VoiceModelProgressCard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { CARD_GAP, SCREEN_MARGIN } from '../../theme/layout';
import { CaptureIllustration } from './CaptureIllustration';
import { ModelProblemCard } from './ModelProblemCard';
import { PrivacySummary } from './PrivacySummary';
import { StartButton } from './StartButton';

/** On a shorter screen, each of these parts would push the privacy summary out of view. */
const MIN_HEIGHT_POINTS = { illustration: 780, subtitle: 620 };

export function FirstRunScreen() {
  const model = useVoiceModel();
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const hasProblem = model.status === 'error' || model.status === 'absent';
  const marginBottom = Math.max(useSafeAreaInsets().bottom + 8, SCREEN_MARGIN);

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          <View style={styles.heading}>
            <View style={styles.brand}>
              <AppLogo size={30} />
              <AppText variant="headline">Saykeep</AppText>
            </View>
            <AccentTitle
              variant="display"
              title={'Just say it.\nIt files'}
              accent="itself."
            />
            {height >= MIN_HEIGHT_POINTS.subtitle && (
              <AppText variant="bodyLarge" color="textSecondary">
                Hold the button and speak. Your note lands in the right
                notebook.
              </AppText>
            )}
          </View>
          {height >= MIN_HEIGHT_POINTS.illustration && !isLargeText && (
            <CaptureIllustration isMuted={hasProblem} />
          )}
          <View style={styles.privacy}>
            <PrivacySummary />
          </View>
        </View>
        <View style={styles.model}>
          {hasProblem ? (
            <ModelProblemCard model={model} />
          ) : (
            <VoiceModelProgressCard model={model} />
          )}
        </View>
      </ScrollView>
      <StartButton model={model} style={[styles.start, { marginBottom }]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: { flexGrow: 1, paddingHorizontal: 24, paddingTop: 14 },
  heading: { gap: 10 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 16,
  },
  privacy: { flexGrow: 1, justifyContent: 'center', paddingVertical: 16 },
  model: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP / 2 },
  start: { marginHorizontal: SCREEN_MARGIN, marginTop: CARD_GAP / 2 },
});
