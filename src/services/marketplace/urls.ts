import type { MarketplaceConfig } from './types';

export function getLoginUrl(config: MarketplaceConfig): string {
  return config.origin + config.loginPath;
}

export function getDraftsUrl(config: MarketplaceConfig): string {
  return `${config.origin}/drafts`;
}

export function getDraftUrl(config: MarketplaceConfig, draftId: string): string {
  return `${getDraftsUrl(config)}/${encodeURIComponent(draftId)}`;
}

export function getListingUrl(config: MarketplaceConfig, listingId: string): string {
  return `${config.origin}/items/${encodeURIComponent(listingId)}`;
}
