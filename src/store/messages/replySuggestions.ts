import { formatDecimalAmount } from '../../domain/money';
import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { truncateText } from '../../services/marketplace/text';
import type { Listing, ListingStatus, Message, Thread } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { getPriceRulesQuery, type PriceRule } from '../shop/shopQueries';

export type ReplySuggestion = Schemas['Reply'];

/** The limits of `POST /threads/suggest`. */
const MAX_MESSAGE_COUNT = 10;
const MAX_TEXT_LENGTH = 2000;

const AVAILABILITY_BY_STATUS: Partial<Record<ListingStatus, Schemas['Availability']>> = {
  active: 'available',
  reserved: 'reserved',
};

function serializeMessage(message: Message): Schemas['ThreadMessageRequest'][] {
  if (message.type === 'status') return [];
  const { sender } = message;
  if (message.type === 'offer') return [{ sender, offerPrice: formatDecimalAmount(message.priceCents) }];
  return [{ sender, text: truncateText(message.text, MAX_TEXT_LENGTH) }];
}

function serializeListing(listing: Listing, rules: PriceRule[]): Schemas['ThreadListingRequest'] {
  const { id, status, priceCents, currency, description, brand, size, condition } = listing;
  return {
    availability: AVAILABILITY_BY_STATUS[status] ?? 'unavailable',
    price: formatDecimalAmount(priceCents),
    floorPrice: rules.find(({ listingId }) => listingId === id)?.floorPrice,
    description: truncateText(description, MAX_TEXT_LENGTH),
    currency,
    brand,
    size,
    condition,
  };
}

/** Sends the latest messages without the buyer's name. It fails if the floor price cannot be read. */
export async function fetchReplySuggestions(
  { api, queryClient }: Services,
  shopId: string,
  { messages, listing }: Thread,
  sellerLanguage: string,
): Promise<ReplySuggestion[]> {
  const rules = await queryClient.query(getPriceRulesQuery(api, shopId));
  const body = {
    messages: messages.flatMap(serializeMessage).slice(-MAX_MESSAGE_COUNT),
    listing: listing && serializeListing(listing, rules),
    sellerLanguage,
  };
  return (await readData(api.POST('/threads/suggest', { body }))).replies;
}
