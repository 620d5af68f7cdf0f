/** One family a weight. Setting `fontWeight` as well makes Android fall back to its system font. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
};

const defineStyle = (fontSize, lineHeight, weight, letterSpacing) => ({
  fontSize,
  lineHeight,
  fontFamily: fontFamilies[weight],
  letterSpacing,
});

export const typography = {
  drivingTitle: defineStyle(48, 56, 'extrabold', -1.5),
  display: defineStyle(38, 42, 'extrabold', -0.9),
  title1: defineStyle(28, 34, 'extrabold', -0.6),
  title2: defineStyle(22, 28, 'extrabold', -0.4),
  headline: defineStyle(17, 22, 'bold', -0.3),
  bodyLarge: defineStyle(17, 24, 'regular', -0.1),
  cardTitle: defineStyle(15, 20, 'bold', -0.2),
  label: defineStyle(15, 20, 'semibold', -0.2),
  body: defineStyle(15, 21, 'regular', -0.1),
  footnote: defineStyle(13, 18, 'regular', -0.1),
  caption: defineStyle(12, 16, 'semibold', 0),
  overline: {
    ...defineStyle(11, 14, 'extrabold', 1.1),
    textTransform: 'uppercase',
  },
};

const MAX_HEADING_FONT_SCALES = {
  drivingTitle: 1,
  display: 1.2,
  title1: 1.3,
  title2: 1.6,
};
const MAX_FONT_SCALE = 2;

/** Toasts and the filing banner cannot scroll, and with larger text would cover a small screen. */
export const MAX_BANNER_FONT_SCALE = 1.5;

/** Headings are large already, so they follow the system text size less far. */
export function getMaxFontScale(variant) {
  return MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}

/** `AppText` props that keep `variant` within `maxScale` times its size, whatever the system text size. */
export function limitFontScale(variant, maxScale) {
  return {
    variant,
    fontSize: typography[variant].fontSize * Math.min(maxScale, 1),
    maxFontSizeMultiplier: Math.max(
      1,
      Math.min(maxScale, getMaxFontScale(variant)),
    ),
  };
}
