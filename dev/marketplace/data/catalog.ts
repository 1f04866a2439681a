import type { Item } from '../model';
import { BRAND_TITLES } from './brands';

export interface Option {
  id: number;
  title: string;
}

interface CodedOption extends Option {
  code: string;
}

interface Category extends CodedOption {
  department: string;
  size_group_id: number | null;
}

interface SizeGroup {
  id: number;
  /** The system of each part of a size title. */
  systems: string[];
  sizes: Option[];
}

export type AttributeName = 'category' | 'brand' | 'size' | 'colour' | 'condition';

const MAX_BRAND_RESULT_COUNT = 12;

function createOptions(firstId: number, titles: string[]): Option[] {
  return titles.map((title, index) => ({ id: firstId + index, title }));
}

function createCodedOptions(firstId: number, titleList: string): CodedOption[] {
  const options = createOptions(firstId, titleList.split(/,\s+/));
  return options.map((option) => ({ ...option, code: option.title.toLowerCase().replaceAll(' ', '-') }));
}

function createSizeGroup(id: number, systems: string[], titles: string[]): SizeGroup {
  return { id, systems, sizes: createOptions(id * 100, titles) };
}

const LETTERS = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', 'XXXL'];
const WOMEN_TITLES = LETTERS.map((letter, index) => `${letter} / ${32 + 2 * index} / ${4 + 2 * index}`);
const MEN_TITLES = LETTERS.slice(1).map((letter, index) => `${letter} / ${44 + 2 * index}`);
const BABY_TITLES = [1, 3, 6, 9, 12, 18].map((months, index) => `${months} months / ${56 + 6 * index} cm`);
const CHILD_TITLES = Array.from({ length: 13 }, (_, index) => `${2 + index} years / ${92 + 6 * index} cm`);
const WOMEN_WAIST_TITLES = WOMEN_TITLES.map((title, index) => `${title} / W${22 + 2 * index}`);
const MEN_WAIST_TITLES = MEN_TITLES.map((title, index) => `${title} / W${28 + 2 * index}`);
const SHOE_TITLES = Array.from({ length: 28 }, (_, index) => String(20 + index));

const SIZE_GROUPS = {
  women: createSizeGroup(11, ['INT', 'EU', 'UK'], WOMEN_TITLES),
  womenWaist: createSizeGroup(12, ['INT', 'EU', 'UK', 'W'], WOMEN_WAIST_TITLES),
  men: createSizeGroup(13, ['INT', 'EU'], MEN_TITLES),
  menWaist: createSizeGroup(14, ['INT', 'EU', 'W'], MEN_WAIST_TITLES),
  kids: createSizeGroup(15, ['AGE', 'EU'], [...BABY_TITLES, ...CHILD_TITLES]),
  shoes: createSizeGroup(16, ['EU'], SHOE_TITLES),
};

const TOPS = 'T-shirts, Long-sleeved tops, Shirts, Polo shirts, Jumpers, Hoodies, Blazers, Jackets, Coats';
const BOTTOMS = 'Trousers, Jeans, Shorts';
const WOMEN_AND_KIDS = 'Tops, Blouses, Dresses, Skirts, Bodysuits, Jumpsuits';

const DEPARTMENTS = [
  { title: 'Women', clothes: WOMEN_AND_KIDS, sizeGroup: SIZE_GROUPS.women, waistGroup: SIZE_GROUPS.womenWaist },
  { title: 'Men', clothes: 'Vests', sizeGroup: SIZE_GROUPS.men, waistGroup: SIZE_GROUPS.menWaist },
  { title: 'Kids', clothes: WOMEN_AND_KIDS, sizeGroup: SIZE_GROUPS.kids, waistGroup: SIZE_GROUPS.kids },
];

const CATEGORIES = DEPARTMENTS.flatMap((department, departmentIndex) =>
  [
    { titleList: `${TOPS}, ${department.clothes}`, sizeGroupId: department.sizeGroup.id },
    { titleList: BOTTOMS, sizeGroupId: department.waistGroup.id },
    { titleList: 'Trainers, Boots, Sandals', sizeGroupId: SIZE_GROUPS.shoes.id },
    { titleList: 'Hats, Bags', sizeGroupId: null },
  ].flatMap(({ titleList, sizeGroupId }, sectionIndex) =>
    createCodedOptions(2000 + departmentIndex * 100 + sectionIndex * 20, titleList).map((option): Category => ({
      ...option,
      title: `${department.title} › ${option.title}`,
      department: department.title.toLowerCase(),
      size_group_id: sizeGroupId,
    })),
  ),
);

export const CATALOG = {
  categories: CATEGORIES,
  size_groups: Object.values(SIZE_GROUPS),
  colours: createCodedOptions(
    100,
    `Black, Grey, White, Cream, Beige, Brown, Khaki, Green, Dark green, Mint, Turquoise, Light blue, Blue, Navy,
    Purple, Lilac, Pink, Red, Burgundy, Orange, Yellow, Mustard, Silver, Gold, Multicolour`,
  ),
  conditions: createCodedOptions(1, 'New with tags, New without tags, Very good, Good, Satisfactory'),
};

export const SIZES = CATALOG.size_groups.flatMap(({ sizes }) => sizes);
export const BRANDS = createOptions(5000, BRAND_TITLES);

export function listCategorySizes(categoryId: number | null): Option[] {
  const category = CATEGORIES.find(({ id }) => id === categoryId);
  return CATALOG.size_groups.find(({ id }) => id === category?.size_group_id)?.sizes ?? [];
}

/** Returns every brand that contains `keyword`, so the first result is not always the one meant. */
export function searchBrands(keyword: string): Option[] {
  const simplifyText = (text: string): string =>
    text
      .normalize('NFD')
      .toLowerCase()
      .replace(/\band\b|\W/g, '');
  const matches = BRANDS.filter(({ title }) => simplifyText(title).includes(simplifyText(keyword)));
  return matches.slice(0, MAX_BRAND_RESULT_COUNT);
}

export function getItemAttributes(item: Item): Record<AttributeName, Option | null> {
  const findOption = (options: Option[], optionId: number | null): Option | null => {
    const option = options.find(({ id }) => id === optionId);
    return option ? { id: option.id, title: option.title } : null;
  };
  return {
    category: findOption(CATEGORIES, item.categoryId),
    brand: findOption(BRANDS, item.brandId),
    size: findOption(SIZES, item.sizeId),
    colour: findOption(CATALOG.colours, item.colourId),
    condition: findOption(CATALOG.conditions, item.conditionId),
  };
}
