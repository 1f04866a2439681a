/** SVG paths for the right half of a garment, around x = 0 on a canvas 500 high. The left half is their mirror image. */
export interface Shape {
  outline: string;
  /** The inside of the garment, seen through its neck or waist. */
  lining: string;
  /** Collars, cuffs, belts and pockets, in plain fabric. */
  trims: string;
  seams: string;
  /** Blurred into soft shadows. */
  folds: string;
  buttonYs: number[];
  hasHanger: boolean;
}

const LONG_SLEEVE_OUTLINE = 'M0 112H34L96 134Q118 142 126 176L162 372L128 380L96 222Q92 310 98 396Q50 406 0 406Z';
const LONG_SLEEVE_FOLDS = 'M96 215Q84 290 88 390M58 250Q48 320 56 396M112 190Q124 280 142 360';
const CUFF = 'M159 354L163 378L130 386L124 362Z';
const CREW_LINING = 'M0 112H30Q26 138 0 138Z';
const CREW_COLLAR = 'M-1 136Q24 136 28 110L38 113Q34 147 -1 147Z';
const WAISTBAND = 'M-1 82Q40 82 72 76L74 94Q40 100 -1 100Z';

export const SHAPES = {
  tShirt: {
    outline: 'M0 112H34L98 134Q116 142 128 162L164 222L116 250L94 216Q90 310 98 400Q50 408 0 408Z',
    lining: CREW_LINING,
    trims: CREW_COLLAR,
    seams: 'M98 135Q88 176 94 216M159 214L112 242M97 390Q50 398 0 398',
    folds: 'M94 212Q80 300 86 396M52 260Q42 330 52 402M108 170L128 236',
    buttonYs: [],
    hasHanger: true,
  },
  jumper: {
    outline: LONG_SLEEVE_OUTLINE,
    lining: CREW_LINING,
    trims: `${CREW_COLLAR}${CUFF}M-1 392Q50 392 97 383L94 408Q50 416 -1 416Z`,
    seams: 'M100 137Q90 180 96 222',
    folds: LONG_SLEEVE_FOLDS,
    buttonYs: [],
    hasHanger: true,
  },
  shirt: {
    outline: 'M0 106H28L96 134Q118 142 126 176L162 372L128 380L96 222Q90 310 96 384Q70 422 0 422Z',
    lining: 'M0 106H26L0 146Z',
    trims: `M-1 146H8V422H-1ZM0 146L25 103L42 118L32 168Z${CUFF}M32 196H74V236L53 244L32 236Z`,
    seams: 'M100 137Q90 180 96 222M40 134L96 150M32 207H74',
    folds: LONG_SLEEVE_FOLDS,
    buttonYs: [166, 210, 254, 298, 342, 386],
    hasHanger: true,
  },
  hoodie: {
    outline: LONG_SLEEVE_OUTLINE,
    lining: 'M0 80Q40 80 42 112Q30 146 0 160Z',
    trims: `M-1 72Q58 70 58 118Q44 160 -1 168V154Q30 138 34 108Q30 86 -1 86Z${CUFF}
      M-1 392Q50 392 97 383L94 408Q50 416 -1 416ZM-1 300H44Q50 336 68 344V374H-1Z`,
    seams: 'M100 137Q90 180 96 222M14 166Q20 200 16 236',
    folds: LONG_SLEEVE_FOLDS,
    buttonYs: [],
    hasHanger: false,
  },
  coat: {
    outline: 'M0 104H28L88 128Q108 136 114 168L146 356L110 364L84 214Q76 250 76 272L106 456Q50 466 0 466Z',
    lining: 'M0 104H26L0 214Z',
    trims: 'M0 214L24 101L48 118L60 148L46 154L60 168ZM-1 262H77L79 282H-1ZM44 322L82 316L84 328L46 334Z',
    seams: 'M90 130Q80 170 84 214M0 214V466M142 334L106 342',
    folds: 'M84 210L74 268M50 286Q58 370 66 458M22 290L26 460M102 190L126 350',
    buttonYs: [232, 308, 350],
    hasHanger: true,
  },
  dress: {
    outline: 'M0 112H32L72 126Q96 140 108 188L74 202L64 180Q58 214 50 238Q104 330 128 442Q96 460 62 454Q30 466 0 460Z',
    lining: 'M0 112H30Q20 148 0 168Z',
    trims: 'M-1 234Q28 234 52 229L55 244Q28 249 -1 249Z',
    seams: 'M72 127Q62 152 64 180',
    folds: 'M36 250Q70 350 92 452M18 252Q30 350 36 458M48 250Q92 340 116 440M40 196L34 230',
    buttonYs: [182, 200, 218],
    hasHanger: true,
  },
  skirt: {
    outline: 'M0 116Q34 116 60 112Q106 240 140 386Q104 406 68 400Q34 414 0 408Z',
    lining: 'M0 106Q34 106 60 112L0 122Z',
    trims: 'M-1 118Q34 118 60 111L66 130Q34 138 -1 138Z',
    seams: '',
    folds: 'M48 138Q84 270 106 398M30 140Q50 270 64 400M10 140Q18 270 22 408',
    buttonYs: [],
    hasHanger: false,
  },
  trousers: {
    outline: 'M0 80Q40 80 72 76Q92 140 90 200L96 448Q62 454 28 450L6 206L0 198Z',
    lining: 'M0 68Q40 68 72 76L0 86Z',
    trims: `${WAISTBAND}M40 78H46V102H40Z`,
    seams: 'M42 100Q46 132 84 134M0 100V198M95 438Q62 444 27 440',
    folds: 'M8 196L60 176M10 208L54 214M60 230Q52 330 64 444M14 230L34 440',
    buttonYs: [91],
    hasHanger: false,
  },
  shorts: {
    outline: 'M0 148Q48 148 86 142Q116 230 130 338Q76 360 20 356L4 278H0Z',
    lining: 'M0 134Q48 134 86 142L0 154Z',
    trims: 'M-1 150Q48 150 86 142L92 162Q48 171 -1 171ZM128 320L131 340Q76 362 20 358L16 338Q76 342 128 320Z',
    seams: 'M62 168Q72 208 108 222M0 170V278M38 170L42 214',
    folds: 'M6 274L60 246M40 176Q56 260 64 340M92 226L106 326',
    buttonYs: [160],
    hasHanger: false,
  },
} satisfies Record<string, Shape>;

export type ShapeName = keyof typeof SHAPES;

export const SHAPE_NAMES = Object.keys(SHAPES) as ShapeName[];
