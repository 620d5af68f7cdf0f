import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { AppText } from './AppText';

/** A form's error, which a screen reader announces. Renders nothing without a `message`. */
export function ErrorText({ message, style }) {
  const { screenReader } = useServices();

  useEffect(() => {
    if (message) {
      screenReader.announce(message);
    }
  }, [screenReader, message]);

  if (!message) {
    return null;
  }
  return (
    <AppText variant="footnote" weight="medium" color="danger" style={style}>
      {message}
    </AppText>
  );
}
