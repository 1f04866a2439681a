import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, openTab } from './support/locators';
import { getSignInPath } from './support/signIn';
import { API_URL, MARKETPLACE_URL } from './support/stack';

test('A magic link leads to Marketplace Connect', async ({ page, seller }) => {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(seller.email);
  await getButton(page, 'Create account').click();
  await page.getByText('Check your inbox').waitFor();

  await page.goto(await getSignInPath(page, seller.email));

  await expect(page.getByRole('heading', { name: 'Connect Loopstall' })).toBeVisible();
});

test('A trial raises the quota on Home', async ({ app }) => {
  await getButton(app, /3 of 3 free listings left/).click();

  await getButton(app, 'Start free Pro trial').click();

  await expect(getVisibleText(app, '150 of 150 listings left')).toBeVisible();
});

test('Removing a paired browser revokes its token', async ({ app, request }) => {
  await openTab(app, 'Settings');
  await getButton(app, /Browser extension/).click();
  await app.getByText('Valid for').waitFor();
  const code = await app.getByTestId('pairing-code').textContent();
  const pairing = await request.post(`${API_URL}/extension/pair`, { data: { code, name: 'Chrome on Linux' } });
  const { token } = (await pairing.json()) as { token: string };

  await getButton(app, /Chrome on Linux/).click();
  await getButton(app, 'Remove').click();
  await app.getByText('Paired browsers').waitFor({ state: 'detached' });

  const response = await request.get(`${API_URL}/extension/items`, { headers: { Authorization: `Token ${token}` } });
  expect(response.status()).toBe(401);
});

test('Deleting the account signs out of the marketplace', async ({ app }) => {
  await openTab(app, 'Settings');

  await getButton(app, 'Delete account').click();
  await getButton(app, 'Delete for good').click();
  await getButton(app, 'Create account').waitFor();

  await expect.poll(async () => (await app.request.get(`${MARKETPLACE_URL}/drafts`)).url()).toContain('/login');
});
