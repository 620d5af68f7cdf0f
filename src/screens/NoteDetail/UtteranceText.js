import { AppText } from '../../components/common/AppText';
import { preventLineBreaks } from '../../components/note/lineBreaks';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { splitByEntities } from './splitByEntities';

/** An utterance's `text`, with its numbers, places and links colored. */
export function UtteranceText({ text, entities }) {
  const isLargeText = useIsLargeText();

  function renderSegment(segment, index) {
    if (segment.entityType === null) {
      return segment.text;
    }
    // In large text a number can be wider than the line, and would break between any two digits.
    const isSingleLine = segment.entityType === 'phone' && !isLargeText;
    return (
      <AppText key={index} color="primary">
        {isSingleLine ? preventLineBreaks(segment.text) : segment.text}
      </AppText>
    );
  }

  return (
    <AppText selectable>
      {splitByEntities(text, entities).map(renderSegment)}
    </AppText>
  );
}
