import { QueryClient } from '@tanstack/react-query';

import { cacheItem, getCachedItem } from '../../../src/store/items/itemCache';
import { createItem } from '../../support/items';

test('a late response does not replace a newer copy', () => {
  const queryClient = new QueryClient();
  cacheItem(queryClient, createItem({ title: 'New title', updatedAt: '2027-01-01T10:00:00.250000Z' }));

  cacheItem(queryClient, createItem({ title: 'Old title', updatedAt: '2027-01-01T10:00:00Z' }));

  expect(getCachedItem(queryClient, 'item-1')?.title).toBe('New title');
});
