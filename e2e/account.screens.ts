import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/locators';
import { captureEnlarged, captureScreen, scrollToCard, SMALL_DARK_GERMAN } from './support/screenshots';
import { getSignInPath, signIn } from './support/signIn';
import { API_URL } from './support/stack';

test('Onboarding', async ({ page, seller }) => {
  await page.goto('/sign-in?token=unknown');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account/welcome-invalid-link');

  await page.goto('/');
  await page.getByLabel('E-mail address').waitFor();
  await captureScreen(page, 'account/welcome');

  await page.context().setOffline(true);
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'account/welcome-offline');
  await page.context().setOffline(false);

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

  await scrollToCard(app, 'Appearance');
  await captureScreen(app, 'account/settings-appearance');

  await getButton(app, 'Delete account').click();
  await captureScreen(app, 'account/settings-deletion');
  await getButton(app, 'Cancel').click();

  await getButton(app, /free listings left/).click();
  await app.getByRole('radio', { name: 'Yearly' }).click();
  await captureScreen(app, 'account/plans');

  await getButton(app, 'Start free Pro trial').click();
  await getButton(app, /150 of 150 listings left/).click();
  await expect(app.getByText("You're on Pro.")).toBeHidden();
  await captureScreen(app, 'account/plans-trial');

  await getButton(app, 'Back').click();
  await app.context().setOffline(true);
  await captureScreen(app, 'account/settings-offline');
  await getButton(app, /Browser extension/).click();
  await captureScreen(app, 'account/pairing-offline');
});

test.describe(() => {
  test.use(SMALL_DARK_GERMAN);

  test('Onboarding on a small phone', async ({ page, seller }) => {
    await page.goto('/');
    await page.getByRole('textbox').waitFor();
    await captureEnlarged(page, 'account/welcome-small');

    await signIn(page, seller.email);
    await page.locator('iframe').waitFor();
    await captureEnlarged(page, 'account/marketplace-connect-small');

    await getButton(page, /Erweiterung/).click();
    await captureEnlarged(page, 'account/pairing-small');
  });

  test('Settings and plans on a small phone', async ({ app }) => {
    await openTab(app, 'Optionen');
    await captureEnlarged(app, 'account/settings-small');

    await getButton(app, /Gratis-Anzeigen/).click();
    await app.getByRole('radio', { name: 'Jährlich' }).click();
    await captureEnlarged(app, 'account/plans-small');
  });
});
