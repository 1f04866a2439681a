import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { PlansScreen } from '../../../src/screens/account/PlansScreen';
import { FREE_ENTITLEMENT } from '../../support/fakeServer';
import { pressButton, pressRadio } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { createTestServices } from '../../support/testServices';

const PLANS = [
  { id: 'starter', monthlyGenerationCount: 30, monthlyPrice: '3.99', yearlyPrice: '39.99' },
  { id: 'pro', monthlyGenerationCount: 150, monthlyPrice: '9.99', yearlyPrice: '99.99' },
];
const PRO_ENTITLEMENT = { ...FREE_ENTITLEMENT, plan: 'pro', planPeriod: 'month', isTrialAvailable: false };

async function renderPlans({ isTrialAvailable = true, isPurchaseAvailable = true } = {}) {
  const context = await createTestServices();
  context.server.setHandler('GET /plans', () => ({
    plans: PLANS,
    currency: 'EUR',
    trialDayCount: 7,
    isPurchaseAvailable,
  }));
  context.server.setHandler('GET /entitlement', () => ({ ...FREE_ENTITLEMENT, isTrialAvailable }));
  context.server.setHandler('POST /trial', () => PRO_ENTITLEMENT);
  context.server.setHandler('POST /purchases', () => PRO_ENTITLEMENT);
  await renderScreen(PlansScreen, context.services, { reason: 'freeListingsUsed' });
  await screen.findByText('Starter');
  return context;
}

test('says why it opened', async () => {
  await renderPlans();

  expect(screen.getByText(/used your three free listings/)).toBeVisible();
});

test('shows the yearly saving', async () => {
  await renderPlans();

  await pressRadio('Yearly');

  expect(screen.getByText('Save €19.89')).toBeVisible();
});

test('starts the trial of the chosen plan', async () => {
  const { server } = await renderPlans();

  await userEvent.press(screen.getByText('Starter'));
  await pressButton('Start free Starter trial');

  await screen.findByText('Previous screen');
  expect(server.getRequestBodies('POST /trial')).toEqual([{ plan: 'starter', period: 'month' }]);
});

test("sends the storefront's receipt once the trial is used", async () => {
  const { server, storefront } = await renderPlans({ isTrialAvailable: false });
  storefront.buyPlan.mockResolvedValue('receipt-1');

  await pressButton('Subscribe to Pro');

  await waitFor(() => expect(server.getRequestBodies('POST /purchases')).toEqual([{ receipt: 'receipt-1' }]));
});

test('returns to the interrupted step after a restore', async () => {
  const { storefront } = await renderPlans();
  storefront.findLatestReceipt.mockResolvedValue('receipt-1');

  await pressButton('Restore purchases');

  expect(await screen.findByText('Previous screen')).toBeVisible();
});

test('says when there is nothing to restore', async () => {
  const { storefront } = await renderPlans();
  storefront.findLatestReceipt.mockResolvedValue(null);

  await pressButton('Restore purchases');

  expect(await screen.findByText('We found no purchase to restore.')).toBeOnTheScreen();
});

test('disables subscribing when the server verifies no purchases', async () => {
  await renderPlans({ isTrialAvailable: false, isPurchaseAvailable: false });

  expect(screen.getByRole('button', { name: 'Subscribe to Pro' })).toBeDisabled();
});
