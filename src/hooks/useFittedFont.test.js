import { act, renderHook } from '@testing-library/react-native';
import { useFittedFont } from './useFittedFont';

test.each([
  [400, 28, 1.3],
  [250, 28, 1.1],
  [160, 19.7, 1],
  [80, 19.6, 1],
])(
  'in %d points, "Good afternoon" has size %d and a maximum text scale of %d',
  (width, fontSize, maxFontScale) => {
    const { result } = renderHook(() =>
      useFittedFont('Good afternoon', 'title1'),
    );

    act(() => result.current.onLayout({ nativeEvent: { layout: { width } } }));

    expect(result.current.fontProps).toMatchObject({
      fontSize: expect.closeTo(fontSize),
      maxFontSizeMultiplier: expect.closeTo(maxFontScale),
    });
  },
);
