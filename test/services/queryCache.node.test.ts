import { dehydrate, MutationObserver, QueryClient } from '@tanstack/react-query';
import { mock } from 'jest-mock-extended';

import type { KeyValueStorage } from '../../src/services/device/keyValueStorage';
import { createPersistOptions } from '../../src/services/queryCache';

test('a mutation that waits in its scope is not stored', () => {
  const queryClient = new QueryClient();
  const options = { scope: { id: 'account' }, mutationFn: () => new Promise(() => undefined) };
  void new MutationObserver(queryClient, options).mutate();
  void new MutationObserver(queryClient, options).mutate();

  const { mutations } = dehydrate(queryClient, createPersistOptions(mock<KeyValueStorage>()).dehydrateOptions);

  expect(mutations).toEqual([]);
});
