import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { getPalette, PALETTE_NAMES } from '../../src/theme/palettes';

extend([a11yPlugin]);

const TONES = ['primary', 'success', 'warning', 'danger'] as const;
const TEXT_ROLES = ['text', 'secondaryText', ...TONES] as const;
const COLOR_PAIRS = [
  ...TEXT_ROLES.map((role) => [role, 'page'] as const),
  ...TEXT_ROLES.map((role) => [role, 'card'] as const),
  ...[...TONES, 'gradientEnd' as const].map((role) => ['onPrimary', role] as const),
  ['secondaryText', 'mutedFill'] as const,
];

describe.each(PALETTE_NAMES)('%s', (name) => {
  test.each(['light', 'dark'])('%s text has a contrast of at least 4.5', (scheme) => {
    const palette = getPalette(name, scheme === 'dark');

    const lowContrastPairs = COLOR_PAIRS.filter(([text, fill]) => colord(palette[text]).contrast(palette[fill]) < 4.5);

    expect(lowContrastPairs).toEqual([]);
  });
});
