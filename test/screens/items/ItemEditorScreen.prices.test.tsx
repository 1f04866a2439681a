import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../../support/interactions';
import { openEditor, waitUntilSaved } from './support';

test('says what the prices rest on', async () => {
  await openEditor();

  expect(screen.getByText("Based on about 1,200 Levi's jeans")).toBeVisible();
});

test('saves a custom price with the currency that it was typed in', async () => {
  const { server } = await openEditor();

  typeText('Your own price', '12,5');

  await waitUntilSaved();
  expect(server.getRequestBodies('PATCH /items/item-1')).toEqual([
    { priceChoice: null, priceChosen: '12.50', currency: 'EUR' },
  ]);
});

test('an invalid price prevents the push of an earlier one', async () => {
  await openEditor();
  typeText('Your own price', '12,50');

  typeText('Your own price', '12,500');

  expect(screen.getByRole('button', { name: 'Save as draft' })).toBeDisabled();
});

test('clearing the custom price selects the default chip', async () => {
  await openEditor({ priceChoice: null, priceChosen: '7.00' });

  typeText('Your own price', '');

  expect(screen.getByRole('radio', { name: /Fair/ })).toBeChecked();
});

test("switches the item to the shop's currency", async () => {
  const { getItem } = await openEditor({ currency: 'GBP', priceChoice: null, priceChosen: '7.00' });

  await pressButton('Switch to EUR');

  await waitUntilSaved();
  expect(getItem()).toMatchObject({ currency: 'EUR', priceChoice: 'fair' });
});
