import { useState } from 'react';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** `isCompact` is true at a large text size, or when the view given `onLayout` is narrower than `minWidthPoints`. */
export function useIsCompact(minWidthPoints) {
  const isLargeText = useIsLargeText();
  const [isNarrow, setIsNarrow] = useState(false);
  return {
    isCompact: isLargeText || isNarrow,
    onLayout: ({ nativeEvent }) =>
      setIsNarrow(nativeEvent.layout.width < minWidthPoints),
  };
}
