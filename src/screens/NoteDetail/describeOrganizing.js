import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ORGANIZER_FAILURE_MESSAGES } from '../../constants/organizerFailures';

const SERVER_DISCLOSURE = 'Organize sends its text to your server.';

/**
 * Words a note that is not fully organized, or returns null.
 *
 * @returns {?{icon: object, tone: string, title: string, message?: string, canOrganize: boolean}}
 */
export function describeOrganizing(note, { aiEnabled, organizerMode }) {
  const usesServer = aiEnabled && organizerMode === 'server';

  if (note.aiStatus === 'pending') {
    return {
      icon: Sparkles,
      tone: 'primary',
      title: 'Organizing…',
      canOrganize: false,
    };
  }
  if (usesServer && note.utterances.some(({ isLocalOnly }) => isLocalOnly)) {
    return {
      icon: Smartphone,
      tone: 'primary',
      title: 'Kept on this phone',
      message: `It has words captured with AI off. ${SERVER_DISCLOSURE}`,
      canOrganize: true,
    };
  }
  if (note.aiStatus === 'failed') {
    return {
      icon: CircleAlert,
      tone: 'warning',
      title: 'Not filed yet',
      message: ORGANIZER_FAILURE_MESSAGES[note.aiFailureCode],
      canOrganize: aiEnabled,
    };
  }
  if (note.aiStatus === 'skipped') {
    const offer = usesServer ? SERVER_DISCLOSURE : 'AI can title and file it.';
    return {
      icon: Sparkles,
      tone: 'primary',
      title: 'Not organized',
      message: aiEnabled ? offer : 'AI organizing is off in Settings.',
      canOrganize: aiEnabled,
    };
  }
  return null;
}
