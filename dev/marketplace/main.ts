import { createFakeMarketplace } from './app';
import { MARKETPLACE_NAME, TEST_LOGIN, TEST_PASSWORD } from './constants';

const port = Number(process.env.PORT ?? 8100);

createFakeMarketplace().listen(port, (error) => {
  if (error) throw error;
  console.log(`${MARKETPLACE_NAME}: http://localhost:${port} (${TEST_LOGIN} / ${TEST_PASSWORD}), controls at /control`);
});
