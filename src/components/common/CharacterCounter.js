import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { countCharacters } from '../../utils/text';
import { AppText } from './AppText';

/** "79 / 4,000", in red past the limit. */
export function CharacterCounter({ text, limit }) {
  const { formatNumber } = useFormatter();
  const length = countCharacters(text);
  return (
    <AppText
      variant="caption"
      color={length > limit ? 'danger' : 'textSecondary'}
      isTabular
      style={styles.counter}
    >
      {`${formatNumber(length)} / ${formatNumber(limit)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ counter: { flexShrink: 1 } });
