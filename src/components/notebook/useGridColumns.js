import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { getMaxFontScale, typography } from '../../theme/typography';

/** The width of "Paperwork", the widest built-in name, divided by its font size. */
const NAME_WIDTH_RATIO = 5.25;

/**
 * Divides a grid of notebooks into as many columns as keep each built-in name on one
 * line at the system text size. Give `onLayout` to the grid, and `cellStyle` to each cell.
 *
 * @param {{maxColumnCount: number, nameVariant: string, cellPadding: number}} options
 *   `cellPadding` is the part of a cell's width that its name cannot use.
 */
export function useGridColumns({ maxColumnCount, nameVariant, cellPadding }) {
  const { fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(Infinity);
  const fontSize =
    typography[nameVariant].fontSize *
    Math.min(fontScale, getMaxFontScale(nameVariant));
  const fittingColumnCount = Math.floor(
    gridWidth / (fontSize * NAME_WIDTH_RATIO + cellPadding),
  );
  const columnCount = Math.max(1, Math.min(fittingColumnCount, maxColumnCount));
  return {
    onLayout: event => setGridWidth(event.nativeEvent.layout.width),
    // Just under 100%, because a rounding error would wrap the last column.
    cellStyle: { width: `${99.99 / columnCount}%` },
  };
}
