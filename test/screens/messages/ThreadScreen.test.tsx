import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { ThreadScreen } from '../../../src/screens/messages/ThreadScreen';
import { MarketplaceError } from '../../../src/services/marketplace/errors';
import type { Services } from '../../../src/services/services';
import { failNetwork } from '../../support/fakeServer';
import { installFakeTimers } from '../../support/interactions';
import { createMessageServices, THREAD } from '../../support/messages';
import { createUsage, PRICE_RULE } from '../../support/pricing';
import { renderScreen } from '../../support/renderScreen';

installFakeTimers();

async function renderThread(services: Services) {
  await renderScreen(ThreadScreen, services, { threadId: THREAD.id });
  return screen.findByLabelText('Your reply');
}

test('a suggestion only fills the composer, without its translation', async () => {
  const { services, marketplace } = await createMessageServices();
  const composer = await renderThread(services);

  await userEvent.press(await screen.findByText('Yes, it still is.'));

  expect(composer).toHaveDisplayValue('Oui, toujours.');
  expect(marketplace.sendReply.mock.calls).toEqual([]);
});

test("a second suggestion replaces the first, and keeps the seller's own words", async () => {
  const composer = await renderThread((await createMessageServices()).services);
  await userEvent.paste(composer, 'Bonsoir !');

  for (const suggestedText of ['Oui, toujours.', 'Non merci.']) {
    await userEvent.press(screen.getByRole('button', { name: 'Suggested replies' }));
    await userEvent.press(await screen.findByText(suggestedText));
  }

  expect(composer).toHaveDisplayValue('Bonsoir ! Non merci.');
});

test("asks for suggestions with the floor price and without the buyer's name", async () => {
  const { services, server, setRules } = await createMessageServices();
  setRules([PRICE_RULE]);
  await renderThread(services);

  await screen.findByText('Oui, toujours.');

  const bodies = server.getRequestBodies('POST /threads/suggest');
  expect(bodies).toMatchObject([{ listing: { price: '10.00', floorPrice: '7.00' } }]);
  expect(JSON.stringify(bodies)).not.toContain(THREAD.buyerName);
});

test('a typed reply is sent even when suggestions are unavailable', async () => {
  const { services, server } = await createMessageServices();
  server.setHandler('POST /threads/suggest', failNetwork);
  const composer = await renderThread(services);
  await userEvent.paste(composer, 'Oui !');

  await userEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByText('Oui !')).toBeOnTheScreen();
  expect(composer).toHaveDisplayValue('');
});

test.each([
  ['refused', 'Not sent'],
  ['unavailable', "We couldn't confirm that this was sent"],
] as const)('a send that fails as %s keeps the text', async (kind, expectedTitle) => {
  const { services, marketplace } = await createMessageServices();
  marketplace.sendReply.mockRejectedValue(new MarketplaceError(kind, kind));
  const composer = await renderThread(services);
  await userEvent.paste(composer, 'Oui !');

  await userEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(composer).toHaveDisplayValue('Oui !');
});

test('Send is disabled at the daily limit', async () => {
  const { services, server } = await createMessageServices();
  const usage = createUsage();
  server.setHandler('GET /usage', () => ({ ...usage, replySend: { ...usage.replySend, count: 50 } }));

  await userEvent.paste(await renderThread(services), 'Oui !');

  expect(await screen.findByText(/today's 50 replies/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('Send is disabled offline', async () => {
  await userEvent.paste(await renderThread((await createMessageServices()).services), 'Oui !');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});
