import { useInbox } from '../messages/useThreads';

/** Reading the inbox takes a request for each page, which is too much to repeat often for a badge. */
const MAX_AGE_MS = 5 * 60_000;

export function useUnreadThreadCount(): number {
  return useInbox(MAX_AGE_MS).data?.filter(({ isUnread }) => isUnread).length ?? 0;
}
