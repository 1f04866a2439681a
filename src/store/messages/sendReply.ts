import { randomUUID } from 'expo-crypto';

import { readData } from '../../services/api/client';
import { isWriteUncertain } from '../../services/marketplace/errors';
import type { Message, Thread } from '../../services/marketplace/types';
import type { Services } from '../../services/services';
import { getMarketplaceKey } from '../shop/shopQueries';
import {
  confirmSendAttempt,
  getReplyDraftKey,
  getReplyDraft,
  updateReplyDraft,
  type SendAttempt,
} from './replyDraftStore';
import { threadKeys } from './threads';

const runningSends = new Map<string, Promise<void>>();

function createAttempt(thread: Thread, text: string): SendAttempt {
  return { permitId: randomUUID(), text, afterMessageId: thread.messages.at(-1)?.id ?? null };
}

function appendCachedMessage({ queryClient }: Services, shopId: string, threadId: string, message: Message): void {
  queryClient.setQueryData<Thread>(getMarketplaceKey(shopId, threadKeys.getThreadKey(threadId)), (thread) => {
    if (!thread || thread.messages.some(({ id }) => id === message.id)) return thread;
    return { ...thread, messages: [...thread.messages, message] };
  });
}

async function deliverReply(services: Services, shopId: string, thread: Thread): Promise<void> {
  const { api, marketplace } = services;
  const key = getReplyDraftKey(shopId, thread.id);
  const draft = getReplyDraft(key);
  const text = draft.text.trim();
  if (text === '') return;

  // A retry repeats the attempt: the server counts its permit once, and the client looks for its text before writing.
  const attempt = draft.attempt?.text === text ? draft.attempt : createAttempt(thread, text);
  const permit = { params: { path: { id: attempt.permitId } } };

  try {
    await updateReplyDraft(key, { attempt });
    await readData(api.PUT('/reply-permits/{id}', permit));
    const reply = await marketplace.sendReply({ threadId: thread.id, text, afterMessageId: attempt.afterMessageId });
    appendCachedMessage(services, shopId, thread.id, reply.message);
  } catch (error) {
    const isRetry = attempt === draft.attempt;
    const mayBeStored = isRetry || isWriteUncertain(error);
    if (!mayBeStored) {
      // If the release fails too, the seller has one reply less until midnight.
      void api.DELETE('/reply-permits/{id}', permit).catch(() => undefined);
      await updateReplyDraft(key, { attempt: draft.attempt });
    }
    throw error;
  }
  await confirmSendAttempt(key, attempt);
}

/** Sends the thread's draft. A call during a send joins that send, and a failure keeps the draft. */
export function sendReplyDraft(services: Services, shopId: string, thread: Thread): Promise<void> {
  const key = getReplyDraftKey(shopId, thread.id);
  const send = runningSends.get(key) ?? deliverReply(services, shopId, thread).finally(() => runningSends.delete(key));
  runningSends.set(key, send);
  return send;
}
