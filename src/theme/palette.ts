export type Tone = 'primary' | 'danger' | 'success' | 'warning' | 'teal' | 'neutral';
type Gradient = readonly [string, string];

export interface Palette {
  page: string;
  card: string;
  field: string;
  outline: string;
  divider: string;
  scrim: string;
  photoBackdrop: string;
  /** A round button over a gradient or a photo. */
  overlay: string;
  /** Colours for text and icons. Each has a contrast of 4.5 on the page, a card and its own tint. */
  foreground: Record<Tone | 'text' | 'secondary' | 'muted' | 'onPrimary' | 'onGradient', string>;
  tint: Record<Tone, string>;
}

export type Foreground = keyof Palette['foreground'];

const SHARED_COLORS = {
  scrim: 'rgba(0, 0, 0, 0.55)',
  photoBackdrop: '#000000',
  overlay: 'rgba(0, 0, 0, 0.28)',
};

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  page: '#F5F7FF',
  card: '#FFFFFF',
  field: '#F0F0F5',
  outline: '#8A8A95',
  divider: '#E3E6F2',
  foreground: {
    text: '#333333',
    secondary: '#666666',
    muted: '#6D6D72',
    onPrimary: '#FFFFFF',
    onGradient: '#FFFFFF',
    primary: '#006ADD',
    danger: '#DB0C00',
    success: '#217E38',
    warning: '#A05E00',
    teal: '#00758A',
    neutral: '#4F5D78',
  },
  tint: {
    primary: '#E6F2FF',
    danger: '#FFEBEA',
    success: '#EBF9EE',
    warning: '#FFF4E6',
    teal: '#E2F6F9',
    neutral: '#ECEFF6',
  },
};

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  page: '#121212',
  card: '#1C1C1E',
  field: '#2C2C2E',
  outline: '#757579',
  divider: '#353538',
  foreground: {
    text: '#F2F2F7',
    secondary: '#C7C7CC',
    muted: '#939397',
    onPrimary: '#121212',
    onGradient: '#FFFFFF',
    primary: '#3194FF',
    danger: '#FF5950',
    success: '#34C759',
    warning: '#FF9500',
    teal: '#40C8E0',
    neutral: '#AEB9D0',
  },
  tint: {
    primary: '#172D46',
    danger: '#452221',
    success: '#203B29',
    warning: '#453219',
    teal: '#17373D',
    neutral: '#2C3038',
  },
};

/** Backgrounds for white text, the same in light and dark. */
export const GRADIENTS: Record<Tone, Gradient> = {
  primary: ['#006ADD', '#0080A9'],
  danger: ['#B3203C', '#C9402B'],
  success: ['#1B6E3A', '#16806B'],
  warning: ['#A24A00', '#A06400'],
  teal: ['#00627F', '#007F86'],
  neutral: ['#34425F', '#4C6A94'],
};
