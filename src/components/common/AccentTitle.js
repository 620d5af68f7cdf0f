import { AppText } from './AppText';

/** A heading whose last word, `accent`, has the primary color. Also takes the props of `AppText`. */
export function AccentTitle({
  title,
  accent,
  variant = 'title1',
  fontSize,
  maxFontSizeMultiplier,
  ...textProps
}) {
  const fontProps = { variant, fontSize, maxFontSizeMultiplier };
  return (
    <AppText role="heading" {...fontProps} {...textProps}>
      {title}{' '}
      <AppText color="primary" {...fontProps}>
        {accent}
      </AppText>
    </AppText>
  );
}
