export const SCREEN_MARGIN = 16;
export const HEADING_MARGIN = 20;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.3;

/** For FlashList's `maintainVisibleContentPosition`: a new first row pushes the others down. */
export const KEEP_SCROLL_OFFSET = { disabled: true };

export const radii = {
  chip: 8,
  badge: 12,
  smallButton: 14,
  control: 16,
  tile: 18,
  card: 20,
  sheet: 28,
  capsule: 999,
};
