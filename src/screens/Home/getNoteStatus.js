import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';

const DONE_STATUS = { label: 'Done', icon: CircleCheck, color: 'success' };
const STATUS_BY_AI_STATUS = {
  pending: { label: 'Organizing…', icon: Sparkles, color: 'primary' },
  failed: { label: 'Not filed yet', icon: CircleAlert, color: 'warning' },
};

/** The `IconLabel` props that describe a note's state, or undefined when there is nothing to say. */
export function getNoteStatus(note) {
  return note.isDone ? DONE_STATUS : STATUS_BY_AI_STATUS[note.aiStatus];
}
