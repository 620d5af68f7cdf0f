import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { AccentTitle } from '../../components/common/AccentTitle';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { useVoiceModel } from '../../components/voiceModel/useVoiceModel';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { CaptureIllustration } from './CaptureIllustration';
import { FirstRunFooter } from './FirstRunFooter';
import { PrivacySummary } from './PrivacySummary';

/** On a shorter screen, each of these parts would push the privacy summary out of view. */
const MIN_HEIGHT_POINTS = { illustration: 780, subtitle: 620 };

export function FirstRunScreen() {
  const model = useVoiceModel();
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const hasProblem = model.status === 'error' || model.status === 'absent';
  // With large text the footer could fill the screen, so it scrolls with the rest.
  const footer = <FirstRunFooter model={model} hasProblem={hasProblem} />;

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
          {height >= MIN_HEIGHT_POINTS.illustration && (
            <CaptureIllustration isMuted={hasProblem} />
          )}
          <View style={styles.privacy}>
            <PrivacySummary />
          </View>
        </View>
        {isLargeText && footer}
      </ScrollView>
      {!isLargeText && footer}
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
});
