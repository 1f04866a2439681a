import { MarketplaceError } from './errors';
import { readAllPages } from './paging';
import { conversationSchema, conversationSummarySchema, messageSchema } from './schemas';
import type { Session } from './session';
import type { Message, ReplyRequest, ReplyResult, Thread, ThreadSummary } from './types';

function getConversationPath(threadId: string): string {
  return `/conversations/${encodeURIComponent(threadId)}`;
}

export async function listThreads(session: Session): Promise<ThreadSummary[]> {
  const conversations = await readAllPages(session, '/conversations', conversationSummarySchema);
  return conversations
    .filter(({ role }) => role === 'seller')
    .map((conversation) => ({
      id: conversation.id,
      buyerName: conversation.other_user.login,
      isUnread: conversation.unread,
      updatedAt: conversation.updated_at,
      listing: conversation.item,
      lastMessage: conversation.last_message,
    }));
}

export async function getThread(session: Session, threadId: string): Promise<Thread> {
  const conversation = await session.read(getConversationPath(threadId), conversationSchema);
  if (conversation.role !== 'seller') {
    throw new MarketplaceError('notFound', `The user is the buyer in thread ${threadId}`);
  }
  return {
    id: conversation.id,
    buyerName: conversation.other_user.login,
    listing: conversation.item,
    messages: conversation.messages.filter((message) => message !== null),
  };
}

/** Returns the seller's message with the reply's text that follows `afterMessageId`. */
export function findSentReply(messages: Message[], reply: Omit<ReplyRequest, 'threadId'>): Message | undefined {
  return messages
    .slice(messages.findIndex(({ id }) => id === reply.afterMessageId) + 1)
    .find((message) => message.type === 'text' && message.sender === 'seller' && message.text === reply.text.trim());
}

export function sendReply(session: Session, request: ReplyRequest): Promise<ReplyResult> {
  return session.enqueueWrite(async (): Promise<ReplyResult> => {
    const { messages } = await getThread(session, request.threadId);
    const sentReply = findSentReply(messages, request);
    if (sentReply) return { outcome: 'alreadySent', message: sentReply };

    const path = `${getConversationPath(request.threadId)}/replies`;
    return {
      outcome: 'sent',
      message: await session.write('POST', path, { text: request.text.trim() }, messageSchema),
    };
  });
}
