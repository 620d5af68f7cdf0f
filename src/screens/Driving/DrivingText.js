import { AppText } from '../../components/common/AppText';

/** The text of Driving mode is large already, and must leave the button 60% of the screen. */
const MAX_FONT_SCALE = 1.1;

export function DrivingText(textProps) {
  return <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} />;
}
