import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADIUS = { control: 12, card: 16, chip: 20, sheet: 24 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

export const SHADOW = {
  card: '0 2px 4px rgba(0, 0, 0, 0.06)',
  raised: '0 4px 12px rgba(0, 0, 0, 0.18)',
  upward: '0 -2px 8px rgba(0, 0, 0, 0.08)',
} as const;

/** Rubik covers the Latin, Cyrillic and Arabic scripts. Each weight is its own family, as Android requires. */
export const FONT = { regular: 'Rubik-Regular', medium: 'Rubik-Medium', bold: 'Rubik-SemiBold' } as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  subtitle: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
