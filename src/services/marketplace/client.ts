import { findDraftId, findEmptyDraftId, getDraftStatus, listDrafts, pushDraft, updateDraft } from './drafts';
import { isMarketplaceError } from './errors';
import { findOwnListing, getShop, listListings, searchListings, setPrice } from './listings';
import { createSession, type SessionOptions } from './session';
import { getThread, listThreads, sendReply } from './threads';
import type { CookieStore, MarketplaceClient } from './types';

interface MarketplaceClientOptions extends SessionOptions {
  cookieStore: CookieStore;
  onSessionExpired: () => void;
}

export function createMarketplaceClient(options: MarketplaceClientOptions): MarketplaceClient {
  const { config, cookieStore } = options;
  const session = createSession(options);
  // On the login page, a missing session is the normal state and not an expiry.
  const signInSession = createSession({ ...options, onSessionExpired: undefined });

  return {
    async detectSignIn() {
      session.clearCache();
      await cookieStore.synchronizeCookies(config.origin);
      try {
        return await getShop(signInSession);
      } catch (error) {
        if (isMarketplaceError(error, 'sessionExpired')) return null;
        throw error;
      }
    },
    getShop: () => getShop(session),
    async disconnect() {
      session.clearCache();
      await cookieStore.clearCookies(config.origin);
    },

    listDrafts: () => listDrafts(session),
    pushDraft: (request) => pushDraft(session, request),
    updateDraft: (draftId, fields, photoIds) => updateDraft(session, draftId, fields, photoIds),
    findDraftId: (photoIds) => findDraftId(session, photoIds),
    findEmptyDraftId: (fields) => findEmptyDraftId(session, fields),
    getDraftStatus: (draftId) => getDraftStatus(session, draftId),

    listListings: (listOptions) => listListings(session, listOptions),
    findListing: (listingId) => findOwnListing(session, listingId),
    setPrice: (request) => setPrice(session, request),
    searchListings: (query) => searchListings(session, query),

    listThreads: () => listThreads(session),
    getThread: (threadId) => getThread(session, threadId),
    sendReply: (request) => sendReply(session, request),
  };
}
