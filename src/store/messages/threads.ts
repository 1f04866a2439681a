import { findSentReply } from '../../services/marketplace/threads';
import type { Message, Thread, ThreadSummary } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { getMarketplaceKey } from '../shop/shopQueries';
import { confirmSendAttempt, getReplyDraftKey, getReplyDraft } from './replyDraftStore';

/** For `getMarketplaceKey`. */
export const threadKeys = {
  inbox: ['inbox'],
  getThreadKey: (threadId: string) => ['thread', threadId],
} as const;

export function isFromBuyer(message: Message | null | undefined): boolean {
  return !!message && message.type !== 'status' && message.sender === 'buyer';
}

/** Returns the buyer's latest message, unless the seller has written since. */
export function findUnansweredMessage({ messages }: Thread): Message | undefined {
  const lastMessage = messages.findLast(({ type }) => type !== 'status');
  return isFromBuyer(lastMessage) ? lastMessage : undefined;
}

/** Reads a thread, which marks it as read, and settles a send whose response was lost. */
export async function fetchThread(services: Services, shopId: string, threadId: string): Promise<Thread> {
  const thread = await services.marketplace.getThread(threadId);
  services.queryClient.setQueryData<ThreadSummary[]>(getMarketplaceKey(shopId, threadKeys.inbox), (summaries) =>
    summaries?.map((summary) => (summary.id === threadId ? { ...summary, isUnread: false } : summary)),
  );

  const draftKey = getReplyDraftKey(shopId, threadId);
  const { attempt } = getReplyDraft(draftKey);
  if (attempt && findSentReply(thread.messages, attempt)) await confirmSendAttempt(draftKey, attempt);
  return thread;
}
