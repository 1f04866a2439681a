export const PALETTE_NAMES = ['linen', 'sage', 'harbour', 'slate'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

export interface Palette {
  page: string;
  card: string;
  primary: string;
  gradientEnd: string;
  /** Text and icons on a solid primary, success, warning or danger fill. */
  onPrimary: string;
  text: string;
  secondaryText: string;
  accent: string;
  divider: string;
  mutedFill: string;
  success: string;
  warning: string;
  danger: string;
}

const LIGHT_PALETTES: Record<PaletteName, Palette> = {
  linen: {
    page: '#F7F4EF',
    card: '#FFFDF9',
    primary: '#7B654B',
    gradientEnd: '#5E4D38',
    onPrimary: '#FFFFFF',
    text: '#3D3D3D',
    secondaryText: '#6A6A6A',
    accent: '#D9A685',
    divider: '#E5DFD6',
    mutedFill: '#F0EBE3',
    success: '#447344',
    warning: '#84641F',
    danger: '#A35146',
  },
  sage: {
    page: '#FDFAFB',
    card: '#FFFFFF',
    primary: '#557458',
    gradientEnd: '#415B44',
    onPrimary: '#FFFFFF',
    text: '#3D4A3F',
    secondaryText: '#637266',
    accent: '#F5C4C4',
    divider: '#E5DEDE',
    mutedFill: '#F5F0F0',
    success: '#417941',
    warning: '#886820',
    danger: '#A95348',
  },
  harbour: {
    page: '#F8FCFD',
    card: '#FFFFFF',
    primary: '#457383',
    gradientEnd: '#335866',
    onPrimary: '#FFFFFF',
    text: '#2C3E48',
    secondaryText: '#5A6F7D',
    accent: '#F8D978',
    divider: '#D9E5EA',
    mutedFill: '#EEF4F7',
    success: '#477847',
    warning: '#8F6512',
    danger: '#A95348',
  },
  slate: {
    page: '#FAFBFD',
    card: '#FFFFFF',
    primary: '#5A6B8C',
    gradientEnd: '#465673',
    onPrimary: '#FFFFFF',
    text: '#2C3444',
    secondaryText: '#5A6577',
    accent: '#C5D4E3',
    divider: '#DDE2E8',
    mutedFill: '#F0F2F5',
    success: '#477847',
    warning: '#886820',
    danger: '#A95348',
  },
};

const DARK_NEUTRALS: Omit<Palette, 'primary' | 'gradientEnd'> = {
  page: '#161514',
  card: '#232120',
  onPrimary: '#1B1917',
  text: '#F0ECE6',
  secondaryText: '#B0AAA2',
  accent: '#6B4B36',
  divider: '#3A3734',
  mutedFill: '#302D2B',
  success: '#8FC48F',
  warning: '#DDB867',
  danger: '#EC9C91',
};

const DARK_PRIMARIES: Record<PaletteName, Pick<Palette, 'primary' | 'gradientEnd'>> = {
  linen: { primary: '#D6BD9C', gradientEnd: '#B99D79' },
  sage: { primary: '#A9CBAC', gradientEnd: '#88AE8C' },
  harbour: { primary: '#9BC8D8', gradientEnd: '#77ABBE' },
  slate: { primary: '#AEBDDD', gradientEnd: '#8FA1C7' },
};

export function getPalette(name: PaletteName, isDark: boolean): Palette {
  return isDark ? { ...DARK_NEUTRALS, ...DARK_PRIMARIES[name] } : LIGHT_PALETTES[name];
}
