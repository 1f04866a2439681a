import { SHAPES, type Shape, type ShapeName } from './shapes';

const COLOURS = {
  black: '#2e2e33',
  grey: '#9a9ca1',
  white: '#f8f7f4',
  cream: '#f1e6cd',
  beige: '#cdab80',
  brown: '#7d553b',
  khaki: '#80804f',
  green: '#5f9468',
  'dark-green': '#2c5645',
  mint: '#b4dcc6',
  'light-blue': '#a3c0de',
  blue: '#46709f',
  navy: '#28385c',
  lilac: '#bba8d8',
  pink: '#eab0b8',
  red: '#bb3d38',
  burgundy: '#762b3d',
  orange: '#d9773f',
  mustard: '#d4a136',
};

const FLOWER = `<g fill="#f8e6d8"><circle cx="-4" r="3"/><circle cx="4" r="3"/><circle cy="-4" r="3"/>
  <circle cy="4" r="3"/></g><circle r="2.2" fill="#e3a93c"/><path d="M6 6q7 0 8 7q-7 0-8-7" fill="#9db88a"/>`;

/** Square tiles, drawn over the fabric's colour. */
const PATTERNS = {
  plain: { size: 40, markup: '' },
  striped: { size: 20, markup: '<rect width="20" height="11" fill="#f7f2e8"/>' },
  dotted: { size: 24, markup: '<g fill="#faf5ec"><circle cx="6" cy="6" r="3"/><circle cx="18" cy="18" r="3"/></g>' },
  checked: {
    size: 40,
    markup: `<g opacity=".28"><rect width="40" height="16"/><rect width="16" height="40"/></g>
      <path d="M0 28H40M28 0V40" stroke="#f5e9d0" stroke-width="2" opacity=".6"/>`,
  },
  floral: {
    size: 48,
    markup: `<g transform="translate(11 11)">${FLOWER}</g><g transform="translate(36 35) rotate(110) scale(.75)">${FLOWER}</g>`,
  },
  ribbed: { size: 6, markup: '<rect width="2" height="6" opacity=".12"/>' },
  twill: { size: 4, markup: '<path d="M0 4L4 0" stroke="#fff" stroke-width=".8" opacity=".2"/>' },
};

const BACKDROPS = {
  plaster: ['#f4eee6', '#e0d5c6'],
  sage: ['#e7ece3', '#c9d4c5'],
  blush: ['#f7eae4', '#e6cfc6'],
  mist: ['#edf0f3', '#d0d7df'],
} as const;

const HANGER = `<circle cy="62" r="5" fill="#8a6a48"/>
  <path d="M0 102V82C16 74 14 54 0 54C-8 54-12 60-12 66" fill="none" stroke="#77726b" stroke-width="3" stroke-linecap="round"/>
  <path d="M-62 130L-10 101H10L62 130" fill="none" stroke="#bd9160" stroke-width="11" stroke-linejoin="round"/>`;

export type ColourCode = keyof typeof COLOURS;
export type PatternName = keyof typeof PATTERNS;
type BackdropName = keyof typeof BACKDROPS;

export const COLOUR_CODES = Object.keys(COLOURS) as ColourCode[];
export const PATTERN_NAMES = Object.keys(PATTERNS) as PatternName[];
export const BACKDROP_NAMES = Object.keys(BACKDROPS) as BackdropName[];

interface Picture {
  shape: ShapeName;
  colour: ColourCode;
  pattern: PatternName;
  backdrop: BackdropName;
}

function drawBothHalves(path: string, leftScale = 1): string {
  return `<path d="${path}"/><path d="${path}" transform="translate(.5) scale(${-leftScale} 1)"/>`;
}

/** Returns an SVG document of 600 by 750 pixels. */
export function drawGarment(picture: Picture): string {
  const shape: Shape = SHAPES[picture.shape];
  const colour = COLOURS[picture.colour];
  const { size, markup } = PATTERNS[picture.pattern];
  const [lightBackdrop, darkBackdrop] = BACKDROPS[picture.backdrop];
  const canvas = 'x="-200" width="400" height="500"';

  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="750" viewBox="-200 0 400 500">
    <radialGradient id="wall" cx=".35" cy=".25" r="1">
      <stop stop-color="${lightBackdrop}"/><stop offset="1" stop-color="${darkBackdrop}"/>
    </radialGradient>
    <linearGradient id="light" y2=".4">
      <stop offset=".15" stop-color="#fff" stop-opacity=".16"/><stop offset=".55" stop-color="#888" stop-opacity="0"/>
      <stop offset="1" stop-opacity=".24"/>
    </linearGradient>
    <pattern id="fabric" width="${size}" height="${size}" patternUnits="userSpaceOnUse">${markup}</pattern>
    <filter id="blur" filterUnits="userSpaceOnUse" y="0" ${canvas}><feGaussianBlur stdDeviation="5"/></filter>
    <mask id="outline"><g fill="#fff">${drawBothHalves(shape.outline)}</g></mask>

    <rect ${canvas} fill="url(#wall)"/>
    <g transform="translate(7 9)" opacity=".24" filter="url(#blur)">${drawBothHalves(shape.outline)}</g>
    ${shape.hasHanger ? HANGER : ''}
    <g mask="url(#outline)">
      <rect ${canvas} fill="${colour}"/><rect ${canvas} fill="url(#fabric)"/><rect ${canvas} fill="url(#light)"/>
      <g fill="none" stroke="#000" stroke-width="7" opacity=".24" filter="url(#blur)">
        ${drawBothHalves(shape.folds, 0.88)}
      </g>
    </g>
    <g fill="${colour}">${drawBothHalves(shape.lining)}</g><g opacity=".32">${drawBothHalves(shape.lining)}</g>
    <g stroke="#000" stroke-width="2" transform="translate(0 .6)" opacity=".2">${drawBothHalves(shape.trims)}</g>
    <g fill="${colour}">${drawBothHalves(shape.trims)}</g>
    <g fill="none" stroke="#000" stroke-width="1.2" opacity=".24">${drawBothHalves(shape.seams)}</g>
    ${shape.buttonYs.map((y) => `<circle cy="${y}" r="3.6" fill="#efe6d4" stroke="#0005" stroke-width=".8"/>`).join('')}
  </svg>`;
}
