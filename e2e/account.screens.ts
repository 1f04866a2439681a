import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/locators';
import { captureScreen, enlargeText, SMALL_DARK_GERMAN } from './support/screenshots';
import { getSignInPath } from './support/signIn';
import { API_URL } from './support/stack';

test('Onboarding', async ({ page, seller }) => {
  await page.goto('/');
  await page.getByLabel('E-mail address').waitFor();
  await captureScreen(page, 'account/welcome');

  await page.getByLabel('E-mail address').fill(seller.email);
  await page.route(`${API_URL}/auth/magic`, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'account/welcome-unreachable');

  await getButton(page, 'Retry').click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'account/welcome-link-sent');

  await page.goto(await getSignInPath(page, seller.email));
  await page.locator('iframe').waitFor();
  await captureScreen(page, 'account/marketplace-connect');

  await getButton(page, 'Use browser extension instead').click();
  await expect(page.getByText('Valid for')).toBeVisible();
  await captureScreen(page, 'account/pairing');

  const code = await page.getByTestId('pairing-code').textContent();
  await page.request.post(`${API_URL}/extension/pair`, { data: { code, name: 'Chrome on macOS' } });
  await expect(page.getByText('Your browser is paired')).toBeVisible();
  await captureScreen(page, 'account/pairing-done');
});

test('Settings and plans', async ({ app }) => {
  await openTab(app, 'Settings');
  await captureScreen(app, 'account/settings');

  await getButton(app, /Listing language/).click();
  await captureScreen(app, 'account/settings-language');
  await getButton(app, 'Close').click();

  await getButton(app, 'Delete account').click();
  await captureScreen(app, 'account/settings-deletion');
  await getButton(app, 'Cancel').click();

  await getButton(app, /free listings left/).click();
  await app.getByRole('radio', { name: 'Yearly' }).click();
  await captureScreen(app, 'account/plans');
});

test.describe(() => {
  test.use(SMALL_DARK_GERMAN);

  test('Settings and plans on a small phone', async ({ app }) => {
    await openTab(app, 'Optionen');
    await enlargeText(app);
    await captureScreen(app, 'account/settings-small');

    await getButton(app, /Gratis-Anzeigen/).click();
    await app.getByRole('radio', { name: 'Jährlich' }).click();
    await enlargeText(app);
    await captureScreen(app, 'account/plans-small');
  });
});
