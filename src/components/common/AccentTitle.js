import { AppText } from './AppText';

/** A heading whose last word, `accent`, has the primary color. */
export function AccentTitle({
  title,
  accent,
  variant = 'title1',
  ...textProps
}) {
  return (
    <AppText variant={variant} role="heading" {...textProps}>
      {title}{' '}
      <AppText variant={variant} color="primary">
        {accent}
      </AppText>
    </AppText>
  );
}
