import { createContext } from 'react';
import { Card } from '../common/Card';
import { useIsCompact } from './useIsCompact';

/** In a narrower card the rows omit their badges, so that a date and time fit on one line. */
const MIN_FULL_WIDTH_POINTS = 340;

export const HasBadgesContext = createContext(true);

/** The card around `NoteDetailRow`s. Its dividers align with their text. */
export function NoteDetailCard({ style, children }) {
  const { isCompact, onLayout } = useIsCompact(MIN_FULL_WIDTH_POINTS);
  return (
    <HasBadgesContext value={!isCompact}>
      <Card
        dividerInset={isCompact ? 14 : 64}
        onLayout={onLayout}
        style={style}
      >
        {children}
      </Card>
    </HasBadgesContext>
  );
}
