import type { Schemas } from '../api/types';

/** Maps a Hemlist taxonomy key to the marketplace codes that it can mean. */
export type CodeTable<Key extends string> = Record<Key, readonly string[]>;

export const DEPARTMENT_CODES: CodeTable<Schemas['Department']> = {
  women: ['women'],
  men: ['men'],
  children: ['kids'],
};

export const CATEGORY_CODES: CodeTable<Schemas['Category']> = {
  t_shirt: ['t-shirts'],
  long_sleeve_top: ['long-sleeved-tops'],
  top: ['tops', 'vests'],
  blouse: ['blouses'],
  shirt: ['shirts'],
  polo: ['polo-shirts'],
  sweater: ['jumpers'],
  hoodie: ['hoodies'],
  blazer: ['blazers'],
  jacket: ['jackets'],
  coat: ['coats'],
  dress: ['dresses'],
  skirt: ['skirts'],
  trousers: ['trousers'],
  jeans: ['jeans'],
  shorts: ['shorts'],
  bodysuit: ['bodysuits'],
  jumpsuit: ['jumpsuits'],
  shoes: ['trainers', 'boots', 'sandals'],
  hat: ['hats'],
  bag: ['bags'],
  other: [],
};

export const COLOUR_CODES: CodeTable<Schemas['Colour']> = {
  black: ['black'],
  grey: ['grey'],
  white: ['white'],
  cream: ['cream'],
  beige: ['beige'],
  brown: ['brown'],
  khaki: ['khaki'],
  green: ['green'],
  dark_green: ['dark-green'],
  mint: ['mint'],
  turquoise: ['turquoise'],
  light_blue: ['light-blue'],
  blue: ['blue'],
  navy: ['navy'],
  purple: ['purple'],
  lilac: ['lilac'],
  pink: ['pink'],
  red: ['red'],
  burgundy: ['burgundy'],
  orange: ['orange'],
  yellow: ['yellow'],
  mustard: ['mustard'],
  silver: ['silver'],
  gold: ['gold'],
  multi: ['multicolour'],
};

export const CONDITION_CODES: CodeTable<Schemas['Condition']> = {
  newTags: ['new-with-tags'],
  newNoTags: ['new-without-tags'],
  veryGood: ['very-good'],
  good: ['good'],
  satisfactory: ['satisfactory'],
};
