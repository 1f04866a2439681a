import { createFakeMarketplace } from './app';
import { BASE_PATH, MARKETPLACE_NAME, TEST_LOGIN, TEST_PASSWORD } from './constants';

const port = Number(process.env.PORT ?? 8100);

createFakeMarketplace().listen(port, (error) => {
  if (error) throw error;
  console.log(`${MARKETPLACE_NAME}: http://localhost:${port}${BASE_PATH} (${TEST_LOGIN} / ${TEST_PASSWORD})`);
});
