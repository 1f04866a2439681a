import { MarketplaceError } from './errors';
import { readAllPages } from './paging';
import { conversationSchema, conversationSummarySchema, messageSchema } from './schemas';
import type { Session } from './session';
import type { ReplyRequest, ReplyResult, Thread, ThreadSummary } from './types';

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

export function sendReply(session: Session, request: ReplyRequest): Promise<ReplyResult> {
  const text = request.text.trim();

  return session.enqueueWrite(async (): Promise<ReplyResult> => {
    const { messages } = await getThread(session, request.threadId);
    const sentReply = messages
      .slice(messages.findIndex(({ id }) => id === request.afterMessageId) + 1)
      .find((message) => message.type === 'text' && message.sender === 'seller' && message.text === text);
    if (sentReply) return { outcome: 'alreadySent', message: sentReply };

    const path = `${getConversationPath(request.threadId)}/replies`;
    return { outcome: 'sent', message: await session.write('POST', path, { text }, messageSchema) };
  });
}
