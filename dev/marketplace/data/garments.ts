import type { ColourCode, PatternName } from '../pictures/drawGarment';
import type { ShapeName } from '../pictures/shapes';

export interface Garment {
  noun: string;
  categoryTitle: string;
  shape: ShapeName;
  pattern: PatternName;
  material: string;
  typicalPrice: number;
  brands: string[];
  colours: ColourCode[];
}

const HIGH_STREET = ['Zara', 'Mango', 'Uniqlo', 'H&M', 'Monki', 'Esprit', 'Weekday'];
const PREMIUM = ['COS', 'Sézane', 'Arket', 'Massimo Dutti', 'Sandro', '& Other Stories', 'Boden'];
const SPORT = ['Nike', 'adidas', 'Champion', 'Carhartt', 'Patagonia'];
const CLASSIC = ['Ralph Lauren', 'Gant', 'Tommy Hilfiger', 'Uniqlo', 'Barbour'];
const DENIM = ["Levi's", 'Lee', 'Wrangler', 'Weekday', 'Diesel'];

const DEEP: ColourCode[] = ['navy', 'burgundy', 'dark-green', 'black', 'red', 'brown'];
const PALE: ColourCode[] = ['light-blue', 'pink', 'white', 'mint', 'lilac', 'cream'];
const WARM: ColourCode[] = ['mustard', 'green', 'orange', 'khaki', 'lilac', 'red', 'grey', 'pink'];
const NEUTRAL: ColourCode[] = ['beige', 'navy', 'grey', 'khaki', 'brown', 'black'];
const INDIGO: ColourCode[] = ['blue', 'light-blue', 'navy', 'black'];

const ROWS: [string, string, ShapeName, PatternName, string, number, string[], ColourCode[]][] = [
  ['striped T-shirt', 'Women › T-shirts', 'tShirt', 'striped', '100% cotton', 10, HIGH_STREET, DEEP],
  ['floral midi dress', 'Women › Dresses', 'dress', 'floral', '100% viscose', 34, PREMIUM, DEEP],
  ['ribbed wool jumper', 'Women › Jumpers', 'jumper', 'ribbed', '80% wool, 20% polyamide', 28, PREMIUM, WARM],
  ['straight-leg jeans', 'Women › Jeans', 'trousers', 'twill', '99% cotton, 1% elastane', 26, DENIM, INDIGO],
  ['Oxford shirt', 'Men › Shirts', 'shirt', 'plain', '100% cotton', 20, CLASSIC, PALE],
  ['pullover hoodie', 'Men › Hoodies', 'hoodie', 'plain', '80% cotton, 20% polyester', 24, SPORT, WARM],
  ['belted wool coat', 'Women › Coats', 'coat', 'twill', '70% wool, 30% polyester', 62, PREMIUM, NEUTRAL],
  ['polka dot skirt', 'Women › Skirts', 'skirt', 'dotted', '100% polyester', 14, HIGH_STREET, DEEP],
  ['denim overshirt', 'Men › Shirts', 'shirt', 'twill', '100% cotton', 30, DENIM, INDIGO],
  ['linen shorts', 'Women › Shorts', 'shorts', 'plain', '100% linen', 11, HIGH_STREET, WARM],
  ['checked flannel shirt', 'Men › Shirts', 'shirt', 'checked', '100% cotton', 18, CLASSIC, DEEP],
  ['summer dress', 'Kids › Dresses', 'dress', 'dotted', '100% cotton', 8, ['Petit Bateau', 'Next', 'Boden'], WARM],
  ['Breton jumper', 'Women › Jumpers', 'jumper', 'striped', '100% cotton', 22, PREMIUM, DEEP],
  ['crew-neck T-shirt', 'Men › T-shirts', 'tShirt', 'plain', '100% cotton', 9, SPORT, WARM],
  ['corduroy trousers', 'Men › Trousers', 'trousers', 'ribbed', '100% cotton', 21, CLASSIC, NEUTRAL],
];

export const GARMENTS = ROWS.map(
  ([noun, categoryTitle, shape, pattern, material, typicalPrice, brands, colours]): Garment => {
    return { noun, categoryTitle, shape, pattern, material, typicalPrice, brands, colours };
  },
);
