export const MARKETPLACE_NAME = 'Loopstall';
export const LOGIN_PATH = '/login';
/** Any other login name works too, and gets a shop of its own. */
export const TEST_LOGIN = 'second.rail';
export const TEST_PASSWORD = 'loopstall';
