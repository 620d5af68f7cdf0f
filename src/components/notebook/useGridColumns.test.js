import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useGridColumns } from './useGridColumns';

test.each([
  { gridWidth: 406, fontScale: 0.85, expectedColumnCount: 3 },
  { gridWidth: 336, fontScale: 1, expectedColumnCount: 3 },
  { gridWidth: 336, fontScale: 1.15, expectedColumnCount: 2 },
  { gridWidth: 296, fontScale: 1, expectedColumnCount: 2 },
  { gridWidth: 296, fontScale: 2, expectedColumnCount: 1 },
  { gridWidth: 366, fontScale: 3, expectedColumnCount: 2 },
])(
  'a grid $gridWidth points wide at font scale $fontScale has a column count of $expectedColumnCount',
  ({ gridWidth, fontScale, expectedColumnCount }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    const { result } = renderHook(() =>
      useGridColumns({
        maxColumnCount: 3,
        nameVariant: 'label',
        cellPadding: 24,
      }),
    );

    act(() =>
      result.current.onLayout({
        nativeEvent: { layout: { width: gridWidth } },
      }),
    );

    expect(parseFloat(result.current.cellStyle.width)).toBeCloseTo(
      100 / expectedColumnCount,
      1,
    );
  },
);
