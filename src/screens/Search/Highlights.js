import { Text } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { fontFamilies } from '../../theme/typography';

/** Renders `segments` inside an `AppText`, with the matches highlighted. */
export function Highlights({ segments }) {
  const styles = useStyles(buildStyles);
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const buildStyles = ({ colors }) => ({
  match: {
    fontFamily: fontFamilies.bold,
    color: colors.textPrimary,
    backgroundColor: colors.highlight,
  },
});
