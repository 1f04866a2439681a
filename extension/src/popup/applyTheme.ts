import { getPalette, type Palette } from '../../../src/theme/palettes';
import { overlayColors, radii, shadows } from '../../../src/theme/tokens';

/** Exposes the app's default palette and tokens to popup.css as custom properties. */
export function applyTheme(): void {
  const { style } = document.documentElement;
  const light = getPalette('linen', false);
  const dark = getPalette('linen', true);
  for (const role of Object.keys(light) as (keyof Palette)[]) {
    style.setProperty(`--${role}`, `light-dark(${light[role]}, ${dark[role]})`);
  }
  for (const [name, radius] of Object.entries(radii)) style.setProperty(`--radius-${name}`, `${radius}px`);
  style.setProperty('--shadow', shadows.small.boxShadow);
  style.setProperty('--scrim', overlayColors.scrim);
}
