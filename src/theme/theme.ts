import { createContext, useContext } from 'react';

import { getPalette, type Palette, type PaletteName } from './palettes';
import { overlayColors, radii, shadows, spacing, typography } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Palette & typeof overlayColors;
  spacing: typeof spacing;
  radii: typeof radii;
  shadows: typeof shadows;
  typography: typeof typography;
}

export type ColorRole = keyof Theme['colors'];
export type Tone = 'primary' | 'success' | 'warning' | 'danger';

export function createTheme(paletteName: PaletteName, isDark: boolean): Theme {
  const colors = { ...getPalette(paletteName, isDark), ...overlayColors };
  return { isDark, colors, spacing, radii, shadows, typography };
}

/** Returns a "#RRGGBB" colour at 8 % alpha. */
export function getTint(color: string): string {
  return `${color}14`;
}

export const ThemeContext = createContext(createTheme('linen', false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
