import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

/** @param {{model: object}} props `model` comes from `useVoiceModel`. */
export function VoiceModelProgressCard({ model, style }) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.card, style]}>
      <View style={!isLargeText && styles.header}>
        <AppText
          variant="label"
          aria-live="polite"
          style={!isLargeText && styles.title}
        >
          {model.title}
        </AppText>
        <AppText variant="footnote" color="textSecondary" isTabular>
          {model.progressLabel}
        </AppText>
      </View>
      <ProgressBar
        fraction={model.fraction}
        accessibilityLabel="Voice model download"
      />
      <AppText
        variant="footnote"
        color={model.status === 'paused' ? 'warning' : 'textSecondary'}
      >
        {model.message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flex: 1 },
});
