import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createInvalidationQueue } from '../../src/services/invalidationQueue';

const QUERY_KEY = ['counter'];
const DELAY_MS = 100;
const LATENCY_MS = 500;

/** Each response holds the counter's value at the start of its request. */
function observeCounter() {
  const queryClient = new QueryClient();
  const queue = createInvalidationQueue(queryClient, DELAY_MS);
  let counter = 0;
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, LATENCY_MS, counter)));
  new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn }).subscribe(jest.fn());

  function incrementCounter() {
    counter += 1;
    queue.enqueueKey(QUERY_KEY);
  }
  return { queue, queryFn, incrementCounter, getCachedValue: () => queryClient.getQueryData(QUERY_KEY) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('refetches once for a burst of changes', async () => {
  const { queryFn, incrementCounter } = observeCounter();
  await jest.advanceTimersByTimeAsync(LATENCY_MS);

  for (let index = 0; index < 20; index++) incrementCounter();
  await jest.advanceTimersByTimeAsync(10 * LATENCY_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('loads a change that arrives during the first fetch', async () => {
  const { incrementCounter, getCachedValue } = observeCounter();

  incrementCounter();
  await jest.advanceTimersByTimeAsync(10 * LATENCY_MS);

  expect(getCachedValue()).toBe(1);
});

test('lets responses through during a steady stream of changes', async () => {
  const { incrementCounter, getCachedValue } = observeCounter();

  for (let index = 0; index < 30; index++) {
    incrementCounter();
    await jest.advanceTimersByTimeAsync(DELAY_MS);
  }

  expect(getCachedValue()).toBeGreaterThan(15);
});

test('refetches nothing once cleared', async () => {
  const { queue, queryFn, incrementCounter } = observeCounter();

  incrementCounter();
  queue.clearQueue();
  await jest.advanceTimersByTimeAsync(10 * LATENCY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
