import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { thumbnail: 10, sm: 12, button: 14, md: 16, lg: 20, sheet: 24, full: 999 };

export const shadows = {
  small: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' },
  medium: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.1)' },
  large: { boxShadow: '0 8px 28px rgba(0, 0, 0, 0.14)' },
};

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.5 },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  section: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  fieldLabel: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 1, textTransform: 'uppercase' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Colours that lie over photos or dim the screen, and so do not change with the palette. */
export const overlayColors = { scrim: 'rgba(0, 0, 0, 0.55)', onScrim: '#FFFFFF', viewer: '#000000' };

export const DISABLED_OPACITY = 0.45;
export const MIN_TOUCH_SIZE = 44;
/** Excludes the top inset. */
export const HEADER_HEIGHT = 60;
