import { Router, type Request } from 'express';
import { z } from 'zod';

import { appendMessage, findVisibleItem, type Conversation, type Message, type Shop } from '../model';
import { requireFound } from './errors';
import { sendChange, sendPage, serializeItem, serializePrice, type SessionResponse } from './responses';

const replySchema = z.object({
  text: z.string().trim().min(1, 'Write a message.').max(2000, 'A message can have 2,000 characters at most.'),
});

export function requireConversation(shop: Shop, conversationId: string | number): Conversation {
  return requireFound(shop.conversations.find(({ id }) => id === Number(conversationId)));
}

function getUpdatedAt(conversation: Conversation): string {
  return conversation.messages.at(-1)?.createdAt ?? '';
}

function serializeMessage({ createdAt, ...message }: Message): object {
  if (message.type !== 'offer') return { ...message, created_at: createdAt };
  const { priceCents, ...offer } = message;
  return { ...offer, price: serializePrice(priceCents), created_at: createdAt };
}

function serializeHeader(request: Request, shop: Shop, conversation: Conversation): object {
  const item = findVisibleItem(shop, conversation.itemId);
  return {
    id: conversation.id,
    role: conversation.role,
    other_user: { login: conversation.otherLogin },
    item: item ? serializeItem(request, item) : null,
  };
}

export const conversationRouter = Router()
  .get('/conversations', (request, response: SessionResponse) => {
    const { shop } = response.locals;
    const conversations = shop.conversations.toSorted((a, b) => getUpdatedAt(b).localeCompare(getUpdatedAt(a)));
    sendPage(response, conversations, (conversation) => ({
      ...serializeHeader(request, shop, conversation),
      unread: conversation.isUnread,
      updated_at: getUpdatedAt(conversation),
      last_message: conversation.messages.map(serializeMessage).at(-1),
    }));
  })
  .get('/conversations/:id', (request, response: SessionResponse) => {
    const { shop } = response.locals;
    const conversation = requireConversation(shop, request.params.id);
    conversation.isUnread = false;
    const messages = conversation.messages.map(serializeMessage);
    response.json({ ...serializeHeader(request, shop, conversation), messages });
  })
  .post('/conversations/:id/replies', (request, response: SessionResponse) => {
    const conversation = requireConversation(response.locals.shop, request.params.id);
    const { text } = replySchema.parse(request.body);
    const content = { type: 'text', sender: conversation.role, text } as const;
    sendChange(response, () => serializeMessage(appendMessage(conversation, content)));
  });
