import { AppText } from '../common/AppText';

/** The length of "Paperwork", for which `useGridColumns` sizes a cell. */
const MAX_FITTING_WORD_LENGTH = 9;

/** A notebook's name in a grid cell. A first word that is too long is truncated, not broken across lines. */
export function NotebookGridName({ name, ...textProps }) {
  const [firstWord] = name.split(' ');
  const lineCount = firstWord.length > MAX_FITTING_WORD_LENGTH ? 1 : 2;
  return (
    <AppText numberOfLines={lineCount} {...textProps}>
      {name}
    </AppText>
  );
}
