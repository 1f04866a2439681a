import { formatDecimalAmount } from '../../domain/money';
import { isMarketplaceError, MarketplaceError } from './errors';
import { readAllPages, readPage } from './paging';
import { listingSchema, shopSchema } from './schemas';
import type { Session } from './session';
import type { Listing, SearchQuery, SetPriceRequest, SetPriceResult, Shop } from './types';

const OWN_ITEMS_PATH = '/users/current/items';

function getOwnItemPath(id: string): string {
  return `${OWN_ITEMS_PATH}/${encodeURIComponent(id)}`;
}

export function getShop(session: Session): Promise<Shop> {
  return session.read('/users/current', shopSchema);
}

/** Returns the shop's own listing or draft, or null when it is deleted or belongs to another shop. */
export async function findOwnListing(session: Session, id: string): Promise<Listing | null> {
  try {
    return await session.read(getOwnItemPath(id), listingSchema);
  } catch (error) {
    if (isMarketplaceError(error, 'notFound')) return null;
    throw error;
  }
}

export async function listListings(session: Session, { includeInactive = false } = {}): Promise<Listing[]> {
  const listings = await readAllPages(session, OWN_ITEMS_PATH, listingSchema);
  return listings.filter(({ status }) => (includeInactive ? status !== 'draft' : status === 'active'));
}

export function setPrice(session: Session, request: SetPriceRequest): Promise<SetPriceResult> {
  const { listingId, expectedPriceCents, newPriceCents } = request;

  return session.enqueueWrite(async (): Promise<SetPriceResult> => {
    const listing = await findOwnListing(session, listingId);
    if (!listing) return { outcome: 'notActive', status: 'deleted' };
    if (listing.status !== 'active') return { outcome: 'notActive', status: listing.status };
    if (listing.priceCents === newPriceCents) return { outcome: 'alreadyApplied' };
    if (listing.priceCents !== expectedPriceCents) {
      return { outcome: 'priceChanged', currentPriceCents: listing.priceCents };
    }

    const body = { price: formatDecimalAmount(newPriceCents) };
    const { priceCents } = await session.write('PUT', `${getOwnItemPath(listingId)}/price`, body, listingSchema);
    if (priceCents !== newPriceCents) {
      const summary = `Listing ${listingId} stored ${priceCents} cents instead of ${newPriceCents}`;
      throw new MarketplaceError('unexpectedResponse', summary);
    }
    return { outcome: 'applied' };
  });
}

export async function searchListings(session: Session, query: SearchQuery): Promise<Listing[]> {
  const parameters: Record<string, string> = { text: query.keywords, order: 'newest' };
  if (query.brand) parameters.brand = query.brand;
  if (query.size) parameters.size = query.size;
  if (query.maxPriceCents) parameters.price_to = formatDecimalAmount(query.maxPriceCents);
  const page = await readPage(session, '/search', parameters, listingSchema);
  return page.entries;
}
