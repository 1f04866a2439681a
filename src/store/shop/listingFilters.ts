import type { Listing } from '../../services/marketplace/types';

export const LISTING_FILTERS = ['all', 'overMonth', 'noLikes', 'liked', 'thisWeek'] as const;
export type ListingFilter = (typeof LISTING_FILTERS)[number];

const DAY_MS = 24 * 60 * 60 * 1000;

function getAgeDays({ createdAt }: Listing): number {
  return (Date.now() - Date.parse(createdAt)) / DAY_MS;
}

export const LISTING_PREDICATES: Record<ListingFilter, (listing: Listing) => boolean> = {
  all: () => true,
  overMonth: (listing) => getAgeDays(listing) > 30,
  noLikes: ({ likeCount }) => likeCount === 0,
  liked: ({ likeCount }) => likeCount > 0,
  thisWeek: (listing) => getAgeDays(listing) <= 7,
};
