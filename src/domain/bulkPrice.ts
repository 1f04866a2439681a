import { MIN_PRICE_CENTS, parsePriceInput, type Cents } from './money';
import { reduceByPercent } from './priceReduction';

export const MIN_BULK_PERCENT = 1;
export const MAX_BULK_PERCENT = 90;
/** The lowest value of the rule types that take money. */
export const MIN_RULE_CENTS = { amount: 1, fixed: MIN_PRICE_CENTS };

export type BulkRule = { type: 'percent'; percent: number } | { type: 'amount' | 'fixed'; cents: Cents };

export const PRICE_FLAGS = ['increase', 'heldAtMinimum', 'underFloor', 'recentlyReduced'] as const;
export type PriceFlag = (typeof PRICE_FLAGS)[number];

interface PricedListing {
  id: string;
  title: string;
  priceCents: Cents;
}

export interface PreviewRow {
  listingId: string;
  title: string;
  oldPriceCents: Cents;
  newPriceCents: Cents;
  flags: PriceFlag[];
}

export interface PreviewContext {
  floorCentsByListingId: ReadonlyMap<string, Cents>;
  recentlyReducedIds: ReadonlySet<string>;
  /** How many prices today's limit still allows. */
  remainingCount: number;
}

export interface BulkPreview {
  todayRows: PreviewRow[];
  /** Beyond today's limit. */
  deferredRows: PreviewRow[];
  /** Already at their new price, so they use none of the limit. */
  unchangedRows: PreviewRow[];
  oldTotalCents: Cents;
  newTotalCents: Cents;
}

/** Parses a rule's value as people type it: "10", "-12,5 %", "− € 2". Returns null for any other text. */
export function parseBulkRule(type: BulkRule['type'], text: string, currency: string): BulkRule | null {
  const valueText = type === 'fixed' ? text : text.replace(/^\s*[-−–]/, '');
  if (type !== 'percent') {
    const { cents } = parsePriceInput(valueText, currency, MIN_RULE_CENTS[type]);
    return cents === undefined ? null : { type, cents };
  }
  const percent = Number(/^\s*(\d+(?:[.,]\d{0,2})?)\s*%?\s*$/.exec(valueText)?.[1]?.replace(',', '.'));
  return percent >= MIN_BULK_PERCENT && percent <= MAX_BULK_PERCENT ? { type, percent } : null;
}

function applyRule(priceCents: Cents, rule: BulkRule): Cents {
  if (rule.type === 'percent') return reduceByPercent(priceCents, rule.percent);
  return rule.type === 'amount' ? priceCents - rule.cents : rule.cents;
}

function buildRow({ id, title, priceCents }: PricedListing, rule: BulkRule, context: PreviewContext): PreviewRow {
  const unboundedCents = applyRule(priceCents, rule);
  const newPriceCents = Math.max(unboundedCents, MIN_PRICE_CENTS);
  const isFlagged: Record<PriceFlag, boolean> = {
    increase: newPriceCents > priceCents,
    heldAtMinimum: unboundedCents < MIN_PRICE_CENTS,
    underFloor: newPriceCents < (context.floorCentsByListingId.get(id) ?? 0),
    recentlyReduced: newPriceCents < priceCents && context.recentlyReducedIds.has(id),
  };
  const flags = newPriceCents === priceCents ? [] : PRICE_FLAGS.filter((flag) => isFlagged[flag]);
  return { listingId: id, title, oldPriceCents: priceCents, newPriceCents, flags };
}

export function buildBulkPreview(
  listings: readonly PricedListing[],
  rule: BulkRule,
  context: PreviewContext,
): BulkPreview {
  const rows = listings.map((listing) => buildRow(listing, rule, context));
  const changedRows = rows.filter((row) => row.newPriceCents !== row.oldPriceCents);
  return {
    todayRows: changedRows.slice(0, context.remainingCount),
    deferredRows: changedRows.slice(context.remainingCount),
    unchangedRows: rows.filter((row) => row.newPriceCents === row.oldPriceCents),
    oldTotalCents: rows.reduce((total, row) => total + row.oldPriceCents, 0),
    newTotalCents: rows.reduce((total, row) => total + row.newPriceCents, 0),
  };
}
