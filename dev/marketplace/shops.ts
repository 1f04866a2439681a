import { createSeededShop } from './data/seedShop';
import type { Shop } from './model';

export class ShopStore {
  private readonly shopsByLogin = new Map<string, Shop>();

  /** Seeds the shop on first use. */
  getShop(login: string): Shop {
    const normalizedLogin = login.trim().toLowerCase();
    const shop = this.shopsByLogin.get(normalizedLogin) ?? createSeededShop(normalizedLogin);
    this.shopsByLogin.set(normalizedLogin, shop);
    return shop;
  }

  /** Looks through every shop, for the pages and pictures that need no sign-in. */
  findInAnyShop<Result>(findInShop: (shop: Shop) => Result | undefined): Result | undefined {
    return [...this.shopsByLogin.values()].map(findInShop).find((result) => result !== undefined);
  }
}
