import { AppText } from '../../components/common/AppText';
import { preventLineBreaks } from '../../components/note/lineBreaks';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { splitByEntities } from './splitByEntities';

/** Keeps the digit groups of a number in order inside right-to-left text. */
const isolateLeftToRight = text => `\u2066${text}\u2069`;

/** An utterance's `text`, with its numbers, places and links colored. */
export function UtteranceText({ text, entities }) {
  const isLargeText = useIsLargeText();
  // In large text a number can be wider than the line, and would break between any two digits.
  const formatPhoneNumber = number =>
    isolateLeftToRight(isLargeText ? number : preventLineBreaks(number));

  function renderSegment(segment, index) {
    if (segment.entityType === null) {
      return segment.text;
    }
    return (
      <AppText key={index} color="primary">
        {segment.entityType === 'phone'
          ? formatPhoneNumber(segment.text)
          : segment.text}
      </AppText>
    );
  }

  return (
    <AppText selectable>
      {splitByEntities(text, entities).map(renderSegment)}
    </AppText>
  );
}
