import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { LikeDropScreen } from '../../../src/screens/shop/LikeDropScreen';
import { MarketplaceError } from '../../../src/services/marketplace/errors';
import type { PriceRule } from '../../../src/store/shop/shopQueries';
import { failNetwork } from '../../support/fakeServer';
import { installFakeTimers } from '../../support/interactions';
import { createListing, createPricingServices, LIKE_DROP, PRICE_RULE, SHOP_PATH } from '../../support/pricing';
import { renderScreen } from '../../support/renderScreen';

const SAVE_ROUTE = `PUT ${SHOP_PATH}/price-rules/jumper`;

installFakeTimers();

async function renderLikeDrop(rules: PriceRule[]) {
  const context = await createPricingServices();
  context.setRules(rules);
  context.server.setHandler(SAVE_ROUTE, (edit: object) => ({ ...PRICE_RULE, ...edit }));
  await renderScreen(LikeDropScreen, context.services);
  return { ...context, ruleSwitch: await screen.findByLabelText('Like drop for Wool jumper') };
}

test('a new rule cannot be switched on without a floor', async () => {
  const { ruleSwitch } = await renderLikeDrop([]);

  fireEvent(ruleSwitch, 'valueChange', true);

  expect(await screen.findByRole('button', { name: 'Switch on' })).toBeDisabled();
});

test('a preset fills in the floor', async () => {
  await renderLikeDrop([]);
  await userEvent.press(screen.getByText('Wool jumper'));

  await userEvent.press(screen.getByRole('radio', { name: '€7.00' }));

  expect(screen.getByLabelText('Floor price')).toHaveDisplayValue('7.00');
});

test('saves a rule with the live like count', async () => {
  const { server, marketplace } = await renderLikeDrop([]);
  marketplace.findListing.mockResolvedValue(createListing({ likeCount: 8 }));
  await userEvent.press(screen.getByText('Wool jumper'));
  await userEvent.press(screen.getByLabelText('Bigger drop'));
  await userEvent.paste(screen.getByLabelText('Floor price'), '7,5');

  await userEvent.press(screen.getByText('Switch on'));

  await screen.findByText('Next €8.90');
  expect(server.getRequestBodies(SAVE_ROUTE)).toEqual([
    { enabled: true, dropPercent: 11, floorPrice: '7.50', likeCount: 8 },
  ]);
});

test('shows a rule as on when switching it off fails', async () => {
  const { server, ruleSwitch } = await renderLikeDrop([PRICE_RULE]);
  server.setHandler(SAVE_ROUTE, failNetwork);

  fireEvent(ruleSwitch, 'valueChange', false);

  await screen.findByText(/can't be reached/);
  expect(screen.getByText('On (1)')).toBeVisible();
});

test('does not present a failed check as the last one', async () => {
  const { marketplace } = await renderLikeDrop([PRICE_RULE]);
  marketplace.listListings.mockRejectedValue(new MarketplaceError('unavailable', 'Status 503'));

  await userEvent.press(screen.getByText('Check now'));

  await screen.findByText("The last check didn't finish");
  expect(screen.getByText('Not yet')).toBeVisible();
});

test("shows a listing's drops", async () => {
  const { server } = await renderLikeDrop([PRICE_RULE]);
  server.setHandler(`GET ${SHOP_PATH}/price-changes`, () => ({ results: [LIKE_DROP], nextCursor: null }));

  await userEvent.press(screen.getByText('Wool jumper'));

  expect(await screen.findByLabelText('From €10.00 to €9.00')).toBeVisible();
});

test('cannot check for likes offline', async () => {
  await renderLikeDrop([PRICE_RULE]);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Check now' })).toBeDisabled();
});
