import { formatDecimalAmount, parsePriceInput } from '../../domain/money';
import type { SearchCriteria } from './searchCriteria';

/** The text of each field, as typed. */
export type SearchForm = Record<keyof SearchCriteria, string>;

export const EMPTY_SEARCH_FORM: SearchForm = { keywords: '', brand: '', size: '', maxPrice: '' };

export function hasSearchTerm({ keywords, brand }: SearchForm): boolean {
  return (keywords + brand).trim() !== '';
}

/** Returns null while a field has an error. */
export function parseSearchForm(form: SearchForm, currency: string): SearchCriteria | null {
  const { cents, error } = parsePriceInput(form.maxPrice, currency);
  if (!hasSearchTerm(form) || (error && error !== 'empty')) return null;
  return {
    keywords: form.keywords.trim(),
    brand: form.brand.trim() || null,
    size: form.size.trim() || null,
    maxPrice: cents ? formatDecimalAmount(cents) : null,
  };
}
