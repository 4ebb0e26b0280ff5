export const color = {
  brand: '#1659D9',
  brandTint: '#EAF1FE',
  brandSoft: '#D3E1FB',
  success: '#0F7A4D',
  successTint: '#E3F5EC',
  warning: '#9A5B00',
  warningTint: '#FFF3DC',
  danger: '#C62A2F',
  dangerTint: '#FDEBEB',
  route: '#E8502A',
  place: '#7A3FD1',
  placeTint: '#F2ECFB',
  rating: '#C77700',

  textPrimary: '#16181D',
  textSecondary: '#3A3E48',
  textMuted: '#5F6472',

  surface: '#FFFFFF',
  fill: '#F2F3F6',
  divider: '#EEEFF3',
  outline: '#E3E5EA',
  inputBorder: '#D3D6DD',
  backdrop: 'rgba(22, 24, 29, 0.48)',
  translucentSurface: 'rgba(255, 255, 255, 0.85)',
} as const;

export type ColorName = keyof typeof color;

export const toneColors = {
  brand: {foreground: 'brand', background: 'brandTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
  place: {foreground: 'place', background: 'placeTint'},
  neutral: {foreground: 'textSecondary', background: 'fill'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof toneColors;
