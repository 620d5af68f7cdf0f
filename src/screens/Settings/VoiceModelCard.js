import AudioLines from 'lucide-react-native/icons/audio-lines';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';
import { LinkButton } from '../../components/common/LinkButton';
import { ProgressBar } from '../../components/common/ProgressBar';
import { useVoiceModel } from '../../components/voiceModel/useVoiceModel';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const APPEARANCE_BY_STATUS = {
  checking: { hue: 'slate', color: 'textSecondary' },
  absent: { hue: 'slate', color: 'textSecondary' },
  downloading: { hue: 'primary', color: 'primary', hasProgress: true },
  verifying: { hue: 'primary', color: 'primary', hasProgress: true },
  paused: {
    hue: 'warning',
    color: 'warning',
    hasProgress: true,
    actionLabel: 'Resume',
  },
  ready: { hue: 'green', color: 'success', actionLabel: 'Download again' },
  error: { hue: 'danger', color: 'danger', actionLabel: 'Try again' },
};

export function VoiceModelCard({ style }) {
  const model = useVoiceModel();
  const isLargeText = useIsLargeText();
  const { hue, color, hasProgress, actionLabel } =
    APPEARANCE_BY_STATUS[model.status];
  const isUpToDate = model.status === 'ready';
  const hasAction = actionLabel && model.failureCode !== 'offline';
  const actionButton = hasAction && (
    <LinkButton
      label={actionLabel}
      onPress={model.downloadModel}
      style={isLargeText && styles.stackedAction}
    />
  );

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <IconBadge icon={AudioLines} hue={hue} />
        <View accessible style={styles.text}>
          <AppText variant="label">Voice model</AppText>
          <AppText variant="footnote" color="textSecondary">
            <AppText variant="footnote" weight="semibold" color={color}>
              {model.statusLabel}
            </AppText>
            {(hasProgress || isUpToDate) && ` · ${model.progressLabel}`}
          </AppText>
        </View>
        {!isLargeText && actionButton}
      </View>
      {hasProgress && (
        <ProgressBar
          fraction={model.fraction}
          accessibilityLabel="Voice model download"
        />
      )}
      {!isUpToDate && (
        <AppText
          variant="footnote"
          color="textSecondary"
          style={styles.message}
        >
          {model.message}
        </AppText>
      )}
      {isLargeText && actionButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 14, paddingVertical: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 44,
  },
  text: { flex: 1 },
  message: { marginBottom: 4 },
  stackedAction: { alignSelf: 'flex-start' },
});
