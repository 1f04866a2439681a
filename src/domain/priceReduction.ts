import { MIN_PRICE_CENTS, type Cents } from './money';

export const MIN_DROP_PERCENT = 5;
export const MAX_DROP_PERCENT = 30;
const DROP_INTERVAL_MS = 24 * 60 * 60 * 1000;
const FLOOR_PRESET_PERCENTS = [15, 30, 50];
const FLOOR_PRESET_STEP_CENTS = 50;

/** Rounds half a cent up. `percent` has two decimals at most, so the product is an exact integer. */
export function reduceByPercent(priceCents: Cents, percent: number): Cents {
  return Math.round((priceCents * Math.round((100 - percent) * 100)) / 10_000);
}

/** Returns the price after each successive like drop, down to the floor. The server computes the actual drops. */
export function listDropPrices(priceCents: Cents, dropPercent: number, floorCents: Cents): Cents[] {
  const nextPriceCents = Math.max(reduceByPercent(priceCents, dropPercent), floorCents);
  if (nextPriceCents >= priceCents) return [];
  return [nextPriceCents, ...listDropPrices(nextPriceCents, dropPercent, floorCents)];
}

/** Returns round floor prices below `priceCents`, highest first. */
export function listFloorPresets(priceCents: Cents): Cents[] {
  const floors = FLOOR_PRESET_PERCENTS.map(
    (percent) => Math.round(reduceByPercent(priceCents, percent) / FLOOR_PRESET_STEP_CENTS) * FLOOR_PRESET_STEP_CENTS,
  );
  return [...new Set(floors)].filter((floorCents) => floorCents >= MIN_PRICE_CENTS && floorCents < priceCents);
}

/** Returns the time from which a like can drop the price again, or null when it can at `now`. */
export function getNextDropTime(lastDropAt: string | null | undefined, now: number): number | null {
  const nextDropTime = lastDropAt ? Date.parse(lastDropAt) + DROP_INTERVAL_MS : now;
  return nextDropTime > now ? nextDropTime : null;
}
