import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { lightTheme } from '../theme/themes';

const BOOKMARK_PATH =
  'M340 196h344a64 64 0 0 1 64 64v550c0 24-26 38-46 25L528 718a29 29 0 0 0-32 0L322 835c-20 13-46-1-46-25V260a64 64 0 0 1 64-64z';
const WAVEFORM_PATH =
  'M364 432v40M438 376v152M512 320v264M586 392v120M660 428v48';

/** The app icon, which keeps its colors in both themes. */
export function AppLogo({ size }) {
  const { accent, primary, onPrimary } = lightTheme.colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024">
      <Defs>
        <LinearGradient id="logoBackground" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accent} />
          <Stop offset="1" stopColor={primary} />
        </LinearGradient>
      </Defs>
      <Rect width="1024" height="1024" rx="240" fill="url(#logoBackground)" />
      <Path d={BOOKMARK_PATH} fill={onPrimary} />
      <Path
        d={WAVEFORM_PATH}
        stroke={primary}
        strokeWidth="46"
        strokeLinecap="round"
      />
    </Svg>
  );
}
