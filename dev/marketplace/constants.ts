export const MARKETPLACE_NAME = 'Loopstall';
/**
 * The fake shares its host with the development API, and cookies ignore ports. Scoping the session cookies to this path
 * keeps them from the API, also in requests to which a phone always adds cookies: the event stream, and photos on iOS.
 */
export const BASE_PATH = '/loopstall';
/** Relative to `BASE_PATH`. */
export const LOGIN_PATH = '/login';
/** Any other login name works too, and gets a shop of its own. */
export const TEST_LOGIN = 'second.rail';
export const TEST_PASSWORD = 'loopstall';
