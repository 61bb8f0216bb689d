const lightColors = {
  page: '#F1F5EC',
  surface: '#FFFFFF',
  text: '#16241B',
  muted: '#55665A',
  line: '#DCE4D8',
  primary: '#1B6B43',
  onPrimary: '#FFFFFF',
  primaryFill: '#DFEFE2',
  caution: '#7A4A00',
  cautionFill: '#FDEBC8',
  info: '#1F4E86',
  infoFill: '#E2ECF8',
  danger: '#A8261D',
  dangerFill: '#FBE4E1',
  /** Toasts, which contrast with the page. */
  inverse: '#16241B',
  onInverse: '#EDF4EC',
  inverseAccent: '#6FD49B',
  /** Photos, the camera and the gradient banner are dark in both schemes. */
  media: '#0A120D',
  onMedia: '#FFFFFF',
  scrim: 'rgba(6, 12, 8, 0.62)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  page: '#0E1712',
  surface: '#19261E',
  text: '#EDF4EC',
  muted: '#A0B3A5',
  line: '#2A3A30',
  primary: '#6FD49B',
  onPrimary: '#0A2415',
  primaryFill: '#21392B',
  caution: '#F7CD7C',
  cautionFill: '#40300F',
  info: '#A9CCF7',
  infoFill: '#1A3049',
  danger: '#FFB4AB',
  dangerFill: '#47201C',
  inverse: '#EDF4EC',
  onInverse: '#16241B',
  inverseAccent: '#1B6B43',
};

export const COLORS = { light: lightColors, dark: darkColors };

export const BANNER_GRADIENT = ['#17593A', '#237E4E'] as const;

export type Tone = 'primary' | 'caution' | 'info' | 'danger' | 'neutral';

/** The text and fill colors that badges and banners of each tone pair. */
export const TONE_COLORS: Record<Tone, { text: ColorName; fill: ColorName }> = {
  primary: { text: 'primary', fill: 'primaryFill' },
  caution: { text: 'caution', fill: 'cautionFill' },
  info: { text: 'info', fill: 'infoFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  neutral: { text: 'muted', fill: 'page' },
};
