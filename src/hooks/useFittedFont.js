import { useState } from 'react';
import { limitFontScale, typography } from '../theme/typography';

/** A generous average for words in Inter ExtraBold, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
/** Text that would have to be smaller than this share of its variant's size is cut. */
const MIN_FONT_SCALE = 0.7;

/**
 * Sizes a heading so that `text` fits one line. Give `onLayout` to a view as wide as
 * that line, and `fontProps` to the `AppText`. `adjustsFontSizeToFit` is not used,
 * because React Native's new architecture ignores its `minimumFontScale`.
 */
export function useFittedFont(text, variant) {
  const [lineWidth, setLineWidth] = useState(Infinity);
  const { fontSize } = typography[variant];
  const textWidth = text.length * CHARACTER_WIDTH_RATIO * fontSize;
  const maxScale = Math.max(lineWidth / textWidth, MIN_FONT_SCALE);

  return {
    onLayout: event => setLineWidth(event.nativeEvent.layout.width),
    fontProps: limitFontScale(variant, maxScale),
  };
}
