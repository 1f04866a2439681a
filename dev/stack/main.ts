/** `npm run dev` */
import { networkInterfaces } from 'node:os';

import { TEST_LOGIN, TEST_PASSWORD } from '../marketplace/constants';
import {
  DATABASE_URL,
  getServerCommands,
  getUrl,
  prepareDatabase,
  runStep,
  superviseCommands,
  type Stack,
} from './stack';

function findNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

const stack: Stack = {
  name: 'dev',
  host: process.env.DEV_HOST ?? findNetworkAddress() ?? 'localhost',
  ports: { api: 8000, marketplace: 8100, app: 8081 },
  databaseUrl: DATABASE_URL,
};

console.log('Preparing the database and building the extension…');
prepareDatabase(stack);
runStep(stack, 'npm run --silent --workspace extension build');

console.log(`
Hemlist is starting. Ctrl-C stops everything.

  Phone            scan the QR code below with a development build
  Browser preview  http://localhost:${stack.ports.app}
  Sign in          enter any e-mail address, then open its link at ${getUrl(stack, 'api')}/dev/inbox
  Marketplace      ${getUrl(stack, 'marketplace')} (login ${TEST_LOGIN}, password ${TEST_PASSWORD})
  Its controls     ${getUrl(stack, 'marketplace')}/control
  Sample photos    dev/sample-photos/, or ${getUrl(stack, 'api')}/dev/sample-photos on a phone
  Extension        in chrome://extensions, "Load unpacked": extension/.output/chrome-mv3
`);

superviseCommands(stack, [
  ...getServerCommands(stack, '--host 0.0.0.0 --reload'),
  { name: 'expo', command: `expo start dev --dev-client --scheme hemlist --port ${stack.ports.app}`, raw: true },
]);
