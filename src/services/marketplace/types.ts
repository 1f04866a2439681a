import type { Cents } from '../../domain/money';
import type { Item } from '../api/types';

export interface MarketplaceConfig {
  name: string;
  /** Scheme, host, port and any base path, without a trailing slash. */
  origin: string;
  loginPath: string;
}

export interface CookieStore {
  /** Returns the value that `fetch` would send to `origin`. */
  getCookie(origin: string, name: string): Promise<string | undefined>;
  /** Gives the web view and `fetch` the same cookies, on a platform where each has its own store. */
  synchronizeCookies(origin: string): Promise<void>;
  /** Removes the cookies from every store. */
  clearCookies(origin: string): Promise<void>;
}

export interface Shop {
  id: string;
  name: string;
  currency: string;
}

export type ListingStatus = 'active' | 'reserved' | 'hidden' | 'sold' | 'draft';

/** `brand`, `size`, `colour` and `condition` are the marketplace's display text, not Hemlist's taxonomy keys. */
export interface Listing {
  id: string;
  sellerId: string;
  status: ListingStatus;
  title: string;
  description: string;
  priceCents: Cents;
  currency: string;
  likeCount: number;
  /** The cover photo. Loading it needs no cookie. */
  photoUrl: string | null;
  photoIds: string[];
  brand: string | null;
  /** Can combine systems: "M / 38 / 10". */
  size: string | null;
  colour: string | null;
  condition: string | null;
  /** ISO 8601. */
  createdAt: string;
}

export interface DraftFields extends Pick<Item, DraftAttribute | 'department' | 'title' | 'description' | 'currency'> {
  hashtags: readonly string[];
  priceCents: Cents;
}

export interface DraftPhoto {
  /** Called once, just before the upload, so that one photo at a time is in memory. */
  loadBlob(): Promise<Blob>;
}

export type PushProgress = { step: 'uploading'; uploadedCount: number; photoCount: number } | { step: 'saving' };

export interface PushRequest {
  fields: DraftFields;
  /** Cover first. */
  photos: readonly DraftPhoto[];
  /** The ids that `onPhotosUploaded` last received for this item; empty on the first attempt. */
  previousPhotoIds: readonly string[];
  /** When the create call with those ids was sent, in milliseconds since the epoch, if it got no response. */
  unansweredCreateTime?: number;
  /** Must persist the ids. The create call waits for it, and is not sent if it rejects. */
  onPhotosUploaded: (photoIds: string[]) => Promise<void>;
  onProgress?: (progress: PushProgress) => void;
}

export type DraftAttribute = 'category' | 'brand' | 'size' | 'colour' | 'condition';

export interface PushResult {
  draftId: string;
  /** Attributes without an unambiguous marketplace id, which the seller fills in on the website. */
  unfilledFields: DraftAttribute[];
}

export type DraftStatus = 'draft' | 'published' | 'deleted';

export interface SetPriceRequest {
  listingId: string;
  /** The price from which `newPriceCents` was computed. */
  expectedPriceCents: Cents;
  newPriceCents: Cents;
}

export type SetPriceResult =
  | { outcome: 'applied' }
  /** The listing already has `newPriceCents`, as it does after a lost response. */
  | { outcome: 'alreadyApplied' }
  | { outcome: 'priceChanged'; currentPriceCents: Cents }
  | { outcome: 'notActive'; status: Exclude<ListingStatus, 'active'> | 'deleted' };

export type Message = { id: string; sentAt: string } & (
  | { type: 'text'; sender: 'buyer' | 'seller'; text: string }
  | { type: 'offer'; sender: 'buyer' | 'seller'; priceCents: Cents; currency: string }
  /** A notice from the marketplace, in its own words. */
  | { type: 'status'; text: string }
);

export interface ThreadSummary {
  id: string;
  buyerName: string;
  isUnread: boolean;
  /** ISO 8601. */
  updatedAt: string;
  /** Null once the listing is deleted. */
  listing: Listing | null;
  /** Null when its type is unknown. */
  lastMessage: Message | null;
}

export interface Thread {
  id: string;
  buyerName: string;
  listing: Listing | null;
  /** Oldest first, without messages of unknown types. */
  messages: Message[];
}

export interface ReplyRequest {
  threadId: string;
  text: string;
  /** The thread's last message when the seller first pressed Send. A retry must pass the same id. */
  afterMessageId: string | null;
}

export interface ReplyResult {
  outcome: 'sent' | 'alreadySent';
  message: Message;
}

export interface SearchQuery {
  keywords: string;
  brand?: string | null;
  size?: string | null;
  maxPriceCents?: Cents | null;
}

/** Every method rejects with a `MarketplaceError`. There is deliberately no method that publishes. */
export interface MarketplaceClient {
  /** For the login web view, after each page load: returns null until the seller has signed in. */
  detectSignIn(): Promise<Shop | null>;
  getShop(): Promise<Shop>;
  /** Clears the cookies and everything cached for the session. */
  disconnect(): Promise<void>;

  listDrafts(): Promise<Listing[]>;
  /** Creates the draft, or completes the one that holds `previousPhotoIds`, then verifies what was stored. */
  pushDraft(request: PushRequest): Promise<PushResult>;
  updateDraft(draftId: string, fields: DraftFields, photoIds: readonly string[]): Promise<PushResult>;
  /** Reconciles an interrupted push without writing: returns the id of the draft or listing that holds the photos. */
  findDraftId(photoIds: readonly string[]): Promise<string | null>;
  /** Returns the id of a draft with the text of `fields` that the marketplace stored without a price and photos. */
  findEmptyDraftId(fields: DraftFields): Promise<string | null>;
  getDraftStatus(draftId: string): Promise<DraftStatus>;

  /** Returns the shop's active listings; with `includeInactive`, also its reserved, hidden and sold ones. */
  listListings(options?: { includeInactive?: boolean }): Promise<Listing[]>;
  /** Returns one of the shop's own listings in any status, or null when it is deleted. */
  findListing(listingId: string): Promise<Listing | null>;
  setPrice(request: SetPriceRequest): Promise<SetPriceResult>;

  /** Returns the threads in which the user is the seller, newest first. */
  listThreads(): Promise<ThreadSummary[]>;
  /** The marketplace marks the thread as read. */
  getThread(threadId: string): Promise<Thread>;
  sendReply(request: ReplyRequest): Promise<ReplyResult>;

  /**
   * Returns the first page of a search for the newest listings. The order is unreliable, and the page includes old
   * listings and ones that do not meet the query: the caller filters them and tracks the ids that it has seen.
   */
  searchListings(query: SearchQuery): Promise<Listing[]>;
}
