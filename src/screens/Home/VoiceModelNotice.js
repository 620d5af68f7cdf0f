import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../components/common/Notice';
import { useVoiceModel } from '../../components/voiceModel/useVoiceModel';
import { VoiceModelProgressCard } from '../../components/voiceModel/VoiceModelProgressCard';

/** Shows the download for as long as it keeps the user from talking. */
export function VoiceModelNotice({ style }) {
  const model = useVoiceModel();
  const { isReady, status } = model;
  // 'checking' would flash at every launch, and 'absent' would never go away.
  if (isReady || status === 'checking' || status === 'absent') {
    return null;
  }
  if (status === 'error') {
    return (
      <Notice
        icon={TriangleAlert}
        tone="danger"
        title={model.title}
        message={model.message}
        action={{ label: 'Try again', onPress: model.downloadModel }}
        style={style}
      />
    );
  }
  return <VoiceModelProgressCard model={model} style={style} />;
}
