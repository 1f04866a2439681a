import { DATABASE_URL, getUrl, type Stack } from '../../dev/stack/stack';

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

export const stack: Stack = {
  name: 'e2e',
  host: 'localhost',
  ports: { api: 18000, marketplace: 18100, app: 18081 },
  databaseUrl: databaseUrl.href,
};

export const API_URL = getUrl(stack, 'api');
export const MARKETPLACE_URL = getUrl(stack, 'marketplace');
export const APP_URL = getUrl(stack, 'app');
