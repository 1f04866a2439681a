import { act, screen, userEvent } from '@testing-library/react-native';

import { MessagesScreen } from '../../../src/screens/messages/MessagesScreen';
import { getReplyDraftKey, updateReplyDraft } from '../../../src/store/messages/replyDraftStore';
import { createReply, QUESTION, THREAD } from '../../support/messages';
import { renderScreen } from '../../support/renderScreen';
import { createTestServices, SHOP } from '../../support/testServices';

async function renderInbox() {
  const { services, marketplace } = await createTestServices();
  const updatedAt = QUESTION.sentAt;
  marketplace.listThreads.mockResolvedValue([
    { ...THREAD, isUnread: true, updatedAt, lastMessage: QUESTION },
    { id: 't-2', buyerName: 'attic.finds', isUnread: false, updatedAt, listing: null, lastMessage: createReply('No') },
  ]);
  await renderScreen(MessagesScreen, services);
  await screen.findByText('You: No');
  // FlashList updates its state one frame after its first layout.
  await act(() => new Promise(requestAnimationFrame));
}

test('marks and counts the unread threads', async () => {
  await renderInbox();

  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

test('"To answer" hides the threads in which the seller wrote last', async () => {
  await renderInbox();

  await userEvent.press(screen.getByText('To answer (1)'));

  expect(screen.queryByText('attic.finds')).not.toBeOnTheScreen();
});

test('shows a reply that was typed and not sent', async () => {
  await renderInbox();

  await act(() => updateReplyDraft(getReplyDraftKey(SHOP.id, THREAD.id), { text: 'Let me check' }));

  expect(screen.getByText('Not sent: Let me check')).toBeOnTheScreen();
});

test('a press opens the thread', async () => {
  await renderInbox();

  await userEvent.press(screen.getByText(THREAD.buyerName));

  expect(await screen.findByText('{"threadId":"t-1"}')).toBeOnTheScreen();
});

test('explains how to connect when there is no shop', async () => {
  const { services, marketplace } = await createTestServices({ isConnected: false });

  await renderScreen(MessagesScreen, services);

  expect(screen.getByText('Connect your shop')).toBeOnTheScreen();
  expect(marketplace.listThreads.mock.calls).toEqual([]);
});
