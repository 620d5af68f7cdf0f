import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSpeechState } from '../../hooks/useSpeechState';
import { getMaxFontScale, typography } from '../../theme/typography';
import { AppText } from '../common/AppText';

/** Earlier words are out of view. They are dropped this many at a time, so that lines seldom rewrap. */
const WORD_BLOCK_SIZE = 60;

/**
 * The last `lineCount` lines of what has been heard.
 *
 * @param {object} props Also takes the props of `AppText`.
 * @param {string} props.placeholder Shown until the first words arrive.
 * @param {number} [props.coloredWordCount] How many of the newest words are colored.
 */
export function LiveTranscript({
  lineCount,
  placeholder,
  coloredWordCount = 0,
  ...textProps
}) {
  const text = useSpeechState(state => state.text);
  const { fontScale } = useWindowDimensions();
  const { variant } = textProps;
  const lineHeight =
    typography[variant].lineHeight *
    Math.min(fontScale, getMaxFontScale(variant));

  const words = text.match(/\S+\s*/g) ?? [];
  const droppedBlockCount = Math.max(
    0,
    Math.floor(words.length / WORD_BLOCK_SIZE) - 1,
  );
  const coloredIndex = Math.max(0, words.length - coloredWordCount);

  return (
    <View style={[styles.viewport, { height: lineCount * lineHeight }]}>
      <View style={styles.content}>
        {text === '' ? (
          <AppText {...textProps} color="textSecondary">
            {placeholder}
          </AppText>
        ) : (
          <AppText {...textProps}>
            {words
              .slice(droppedBlockCount * WORD_BLOCK_SIZE, coloredIndex)
              .join('')}
            <AppText {...textProps} color="primary">
              {words.slice(coloredIndex).join('')}
            </AppText>
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'stretch', overflow: 'hidden' },
  // Short text starts at the top, and long text overflows there.
  content: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: '100%',
  },
});
