export const radius = {
  badge: 6,
  tile: 12,
  control: 14,
  sheet: 20,
  pill: 999,
} as const;

export const SCREEN_PADDING = 20;
export const MAP_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;

/** Only for what floats over the map. A `style` value: React Native draws `boxShadow` on both platforms. */
export const floatingShadow = {
  boxShadow: '0 2px 10px rgba(22, 24, 29, 0.16)',
} as const;
