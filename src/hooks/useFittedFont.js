import { useState } from 'react';
import { getMaxFontScale, typography } from '../theme/typography';

/** A generous average for words in Inter ExtraBold, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;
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
  const clampScale = (min, max) =>
    Math.min(Math.max(lineWidth / textWidth, min), max);

  return {
    onLayout: event => setLineWidth(event.nativeEvent.layout.width),
    fontProps: {
      variant,
      fontSize: fontSize * clampScale(MIN_FONT_SCALE, 1),
      maxFontSizeMultiplier: clampScale(1, getMaxFontScale(variant)),
    },
  };
}
