import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

/** A form's error, which a screen reader announces. Renders nothing without a `message`. */
export function ErrorText({ message, style }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText variant="footnote" weight="medium" color="danger" style={style}>
      {message}
    </AppText>
  );
}
