import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/common/Dialog';
import { Notice } from '../../../components/common/Notice';

/**
 * How a backup, restore or export ended.
 *
 * @typedef {object} Outcome
 * @property {string} title
 * @property {string} message
 * @property {boolean} [isFailure]
 * @property {?{title: string, message: string}} [warning]
 */

/** @param {{outcome: Outcome, onClose: () => void}} props */
export function OutcomeDialog({ outcome, onClose }) {
  const { title, message, isFailure, warning } = outcome;
  return (
    <Dialog
      icon={isFailure ? CircleAlert : CircleCheck}
      hue={isFailure ? 'danger' : 'green'}
      title={title}
      message={message}
      onClose={onClose}
    >
      {warning && <Notice icon={TriangleAlert} {...warning} />}
      <Button
        label={isFailure ? 'Close' : 'Done'}
        variant={isFailure ? 'muted' : 'primary'}
        onPress={() => onClose()}
      />
    </Dialog>
  );
}
