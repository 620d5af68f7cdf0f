/** On a shorter screen, the button's content is smaller. */
const MIN_REGULAR_HEIGHT_POINTS = 720;

const REGULAR_LAYOUT = {
  isLandscape: false,
  buttonHeightRatio: 0.654,
  microphoneScale: 1,
  waveform: { height: 184, barGap: 10, marginVertical: 34 },
  titleVariant: 'display',
  messageVariant: 'title2',
};
const COMPACT_LAYOUT = {
  isLandscape: false,
  buttonHeightRatio: 0.61,
  microphoneScale: 0.55,
  waveform: { height: 84, barGap: 7, marginVertical: 12 },
  titleVariant: 'title1',
  messageVariant: 'headline',
};
const LANDSCAPE_LAYOUT = {
  isLandscape: true,
  microphoneScale: 0.42,
  waveform: { height: 56, barGap: 6, marginVertical: 8 },
  titleVariant: 'title1',
  messageVariant: 'headline',
};

/** The sizes of the driving button and its content on a screen of `width` by `height` points. */
export function getDrivingLayout({ width, height }) {
  if (width > height) {
    return LANDSCAPE_LAYOUT;
  }
  return height < MIN_REGULAR_HEIGHT_POINTS ? COMPACT_LAYOUT : REGULAR_LAYOUT;
}
