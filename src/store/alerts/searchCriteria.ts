/** The marketplace mixes promoted and loosely related listings into its results, so each one is checked again. */
import { parseDecimalAmount } from '../../domain/money';
import { normalizeWords } from '../../domain/textSearch';
import type { Schemas } from '../../services/api/types';
import { matchesSize } from '../../services/marketplace/sizes';
import type { Listing, SearchQuery, Shop } from '../../services/marketplace/types';

export type SearchCriteria = Pick<Schemas['SavedSearch'], 'keywords' | 'brand' | 'size' | 'maxPrice'>;

/** A shorter keyword occurs inside other words by chance: "red" in "flared", unlike "mantel" in "Wollmantel". */
const MIN_EMBEDDED_KEYWORD_LENGTH = 5;
const PLURAL_ENDINGS = ['s', 'es'];

export function getSearchName({ brand, keywords }: SearchCriteria): string {
  return `${brand ?? ''} ${keywords}`.trim();
}

export function buildSearchQuery({ keywords, brand, size, maxPrice }: SearchCriteria): SearchQuery {
  return { keywords, brand, size, maxPriceCents: maxPrice ? parseDecimalAmount(maxPrice) : null };
}

/** A hyphenated word also counts as its parts: "straight-leg" has "straightleg", "straight" and "leg". */
function listWords(text: string): string[] {
  return normalizeWords(`${text} ${text.replace(/[-/,]/g, ' ')}`);
}

function matchesKeyword(word: string, keyword: string): boolean {
  if (PLURAL_ENDINGS.some((ending) => word + ending === keyword)) return true;
  return keyword.length >= MIN_EMBEDDED_KEYWORD_LENGTH ? word.includes(keyword) : word.startsWith(keyword);
}

function hasKeywords({ title, description, brand, colour }: Listing, keywords: string): boolean {
  const words = listWords([title, description, brand, colour].join(' '));
  return normalizeWords(keywords).every((keyword) => words.some((word) => matchesKeyword(word, keyword)));
}

/** Sellers often leave the brand field empty and name the brand in the title. */
function hasBrand(listing: Listing, brand: string): boolean {
  const words = normalizeWords(listing.brand ?? listing.title);
  const brandWords = normalizeWords(brand).filter((word) => word !== '');
  return words.join('') === brandWords.join('') || brandWords.every((word) => words.includes(word));
}

export function meetsSearch(listing: Listing, query: SearchQuery, shop: Shop): boolean {
  const { keywords, brand, size, maxPriceCents } = query;
  return (
    listing.status === 'active' &&
    listing.sellerId !== shop.id &&
    hasKeywords(listing, keywords) &&
    (!brand || hasBrand(listing, brand)) &&
    (!size || matchesSize(listing.size ?? '', size)) &&
    (!maxPriceCents || (listing.currency === shop.currency && listing.priceCents <= maxPriceCents))
  );
}
