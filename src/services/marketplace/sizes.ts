import type { AttributeOption, SizeGroup } from './schemas';

interface SizeValue {
  /** Undefined when the text names no system: "38" can be in any. */
  system: string | undefined;
  value: string;
}

/** Applied in order to upper-case text, to give each size one spelling and separate sizes with "/". */
const SPELLING_RULES: [RegExp, string][] = [
  [/^(SIZE|TAILLE|TALLA|TAGLIA|MAAT|GRÖSSE|GR\.?) ?/, ''],
  [/\b(EXTRA|X)[ -](?=SMALL|LARGE)/g, 'X'],
  [/SMALL/g, 'S'],
  [/MEDIUM/g, 'M'],
  [/LARGE/g, 'L'],
  [/\b2X(?=[SL])/g, 'XX'],
  [/\b3X(?=[SL])/g, 'XXX'],
  [/^(X*[SL]|M) /, '$1/'],
  // The inseam is no part of a marketplace size.
  [/(W ?\d\d)[ /]*L ?\d\d/, '$1'],
  [/(\d),5\b/g, '$1.5'],
  [/ ?CM\b/g, ''],
  // A child's range is listed under its upper bound: "7-8 years" is "8Y".
  [/(?:\d+ ?[-–] ?)?(\d+) ?(?:Y|YRS?|YEARS?|A|ANS?|JAHRE?)\b/g, '$1Y'],
  [/(?:\d+ ?[-–] ?)?(\d+) ?(?:M|MONTHS?|MOIS|MONATE?)\b/g, '$1M'],
  [/\b(EUR|DE)(?= ?\d|$)/g, 'EU'],
  [/^([\d.]+) ?(EU|UK|US|FR|IT)$/, '$2 $1'],
  [/(\d) (?=[A-Z])/g, '$1/'],
];

function parseSizeValues(text: string): SizeValue[] {
  const compactText = text.toUpperCase().replace(/\s+/g, ' ').trim();
  return SPELLING_RULES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), compactText)
    .split(/[/,|()]/)
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .map((part) => {
      const [, system, value = part] = /^([A-Z]+) ?([\d.]+)$/.exec(part) ?? [];
      return { system, value };
    });
}

/** Returns every size of `group` that `sizeText` can mean. "US 8" does not match the "8" of the UK system. */
export function findSizeOptions(group: SizeGroup, sizeText: string): AttributeOption[] {
  const sizeValues = parseSizeValues(sizeText);
  return group.sizes.filter((size) =>
    parseSizeValues(size.title).some((titleValue, index) =>
      sizeValues.some(
        ({ system, value }) => value === titleValue.value && (system === undefined || system === group.systems[index]),
      ),
    ),
  );
}

/** Compares values only, for a listing's `sizeTitle`, whose systems are unknown. */
export function matchesSize(sizeTitle: string, sizeText: string): boolean {
  const titleValues = parseSizeValues(sizeTitle).map(({ value }) => value);
  return parseSizeValues(sizeText).some(({ value }) => titleValues.includes(value));
}
