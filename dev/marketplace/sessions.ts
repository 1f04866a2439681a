import { randomUUID } from 'node:crypto';

import type { Request, Response } from 'express';

import { BASE_PATH } from './constants';
import type { Shop } from './model';
import type { ShopStore } from './shops';

const ACCESS_LIFETIME_MS = 60 * 60_000;
const REFRESH_LIFETIME_MS = 7 * 24 * 60 * 60_000;
const TOKEN_COOKIE_OPTIONS = { path: BASE_PATH, sameSite: 'lax', httpOnly: true } as const;

export interface Session {
  shop: Shop;
  csrfToken: string;
}

type Tokens = Map<string, { session: Session; expiryTime: number }>;

function getCookie(request: Request, name: string): string {
  return (request.cookies as Record<string, string | undefined>)[name] ?? '';
}

function findUnexpiredSession(tokens: Tokens, token: string): Session | undefined {
  const entry = tokens.get(token);
  return entry && entry.expiryTime > Date.now() ? entry.session : undefined;
}

function issueToken(tokens: Tokens, session: Session | undefined, lifetimeMs: number): string {
  const token = randomUUID();
  if (session) tokens.set(token, { session, expiryTime: Date.now() + lifetimeMs });
  return token;
}

export class SessionStore {
  private readonly accessTokens: Tokens = new Map();
  private readonly refreshTokens: Tokens = new Map();

  constructor(private readonly shops: ShopStore) {}

  signIn(response: Response, login: string): void {
    this.setCookies(response, { shop: this.shops.getShop(login), csrfToken: randomUUID() });
  }

  /** Gives a visitor cookies that look like a member's but identify nobody. */
  setAnonymousCookies(response: Response): void {
    this.setCookies(response, undefined);
  }

  signOut(response: Response): void {
    response
      .clearCookie('access_token', TOKEN_COOKIE_OPTIONS)
      .clearCookie('refresh_token', TOKEN_COOKIE_OPTIONS)
      .clearCookie('access_expires_at');
  }

  findSession(request: Request): Session | undefined {
    return findUnexpiredSession(this.accessTokens, getCookie(request, 'access_token'));
  }

  /** A refresh token works once. */
  refreshSession(request: Request, response: Response): Session | undefined {
    const refreshToken = getCookie(request, 'refresh_token');
    const session = findUnexpiredSession(this.refreshTokens, refreshToken);
    this.refreshTokens.delete(refreshToken);
    if (session) this.setCookies(response, session);
    return session;
  }

  /** Unlike an API call, a page load renews an expired access cookie by itself. */
  findPageShop(request: Request, response: Response): Shop | undefined {
    return (this.findSession(request) ?? this.refreshSession(request, response))?.shop;
  }

  revokeSessions(shop: Shop): void {
    for (const tokens of [this.accessTokens, this.refreshTokens]) {
      for (const [token, { session }] of tokens) if (session.shop === shop) tokens.delete(token);
    }
  }

  private setCookies(response: Response, session: Session | undefined): void {
    const accessToken = issueToken(this.accessTokens, session, ACCESS_LIFETIME_MS);
    const refreshToken = issueToken(this.refreshTokens, session, REFRESH_LIFETIME_MS);
    const accessExpirySeconds = Math.floor((Date.now() + ACCESS_LIFETIME_MS) / 1000);
    response
      .cookie('access_token', accessToken, { ...TOKEN_COOKIE_OPTIONS, maxAge: ACCESS_LIFETIME_MS })
      .cookie('refresh_token', refreshToken, { ...TOKEN_COOKIE_OPTIONS, maxAge: REFRESH_LIFETIME_MS })
      // It holds no secret, and the browser preview reads it from its own pages.
      .cookie('access_expires_at', String(accessExpirySeconds), { sameSite: 'lax', maxAge: REFRESH_LIFETIME_MS });
  }
}
