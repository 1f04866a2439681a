import AsyncStorage from '@react-native-async-storage/async-storage';

import { MarketplaceError } from '../../../src/services/marketplace/errors';
import { loadAccountStores } from '../../../src/store/accountStore';
import { getReplyDraftKey, getReplyDraft, updateReplyDraft } from '../../../src/store/messages/replyDraftStore';
import { sendReplyDraft } from '../../../src/store/messages/sendReply';
import { fetchThread } from '../../../src/store/messages/threads';
import { ACCOUNT, createErrorResponse } from '../../support/fakeServer';
import { createMessageServices, createReply, QUESTION, THREAD } from '../../support/messages';
import { SHOP } from '../../support/testServices';

const DRAFT_KEY = getReplyDraftKey(SHOP.id, THREAD.id);
const ANSWERED_THREAD = { ...THREAD, messages: [QUESTION, createReply('Yes')] };

async function setUpDraft() {
  const context = await createMessageServices();
  await updateReplyDraft(DRAFT_KEY, { text: ' Yes ' });
  return { ...context, sendDraft: (thread = THREAD) => sendReplyDraft(context.services, SHOP.id, thread) };
}

/** Loses the response to a send, and starts the app again. */
async function setUpUnconfirmedSend() {
  const context = await setUpDraft();
  context.marketplace.sendReply.mockRejectedValueOnce(new MarketplaceError('network', 'No response'));
  await expect(context.sendDraft()).rejects.toThrow('No response');
  await loadAccountStores(ACCOUNT.id);
  return context;
}

test('presses during and after a send write one reply', async () => {
  const { marketplace, sendDraft } = await setUpDraft();

  await Promise.all([sendDraft(), sendDraft()]);
  await sendDraft();

  expect(marketplace.sendReply.mock.calls).toEqual([[{ threadId: 't-1', text: 'Yes', afterMessageId: 'm-1' }]]);
});

test('the attempt is on disk before the marketplace is called', async () => {
  const { marketplace, sendDraft } = await setUpDraft();
  let storedDrafts: string | null = null;
  marketplace.sendReply.mockImplementation(async () => {
    storedDrafts = await AsyncStorage.getItem(`accounts/${ACCOUNT.id}/reply-drafts`);
    return { outcome: 'sent', message: createReply('Yes') };
  });

  await sendDraft();

  expect(storedDrafts).toContain('"afterMessageId":"m-1"');
});

test('a retry looks for the reply after the same message, even when the thread has grown', async () => {
  const { marketplace, sendDraft } = await setUpUnconfirmedSend();

  await sendDraft(ANSWERED_THREAD);

  expect(marketplace.sendReply.mock.lastCall?.[0].afterMessageId).toBe(QUESTION.id);
});

test('a retry repeats the permit, and its refusal does not release it', async () => {
  const { marketplace, permitHandler, sendDraft } = await setUpUnconfirmedSend();
  marketplace.sendReply.mockRejectedValueOnce(new MarketplaceError('rateLimited', 'Too many requests'));

  await expect(sendDraft()).rejects.toThrow();

  const [firstRequest, ...laterRequests] = permitHandler.mock.calls;
  expect(laterRequests).toEqual([firstRequest]);
});

test('reading a thread that holds an unconfirmed reply empties the draft', async () => {
  const { services, marketplace } = await setUpUnconfirmedSend();
  marketplace.getThread.mockResolvedValue(ANSWERED_THREAD);

  await fetchThread(services, SHOP.id, THREAD.id);

  expect(getReplyDraft(DRAFT_KEY)).toEqual({ text: '', attempt: null });
});

test('reading a thread without an unconfirmed reply keeps the draft unsent', async () => {
  const { services, marketplace } = await setUpUnconfirmedSend();

  await fetchThread(services, SHOP.id, THREAD.id);

  expect([getReplyDraft(DRAFT_KEY).text, marketplace.sendReply.mock.calls.length]).toEqual([' Yes ', 1]);
});

test('a refused reply does not count against the daily limit', async () => {
  const { marketplace, permitHandler, sendDraft } = await setUpDraft();
  marketplace.sendReply.mockRejectedValue(new MarketplaceError('refused', 'Refused'));

  await expect(sendDraft()).rejects.toThrow();

  expect(permitHandler.mock.calls.map(([method]) => method)).toEqual(['PUT', 'DELETE']);
});

test('nothing is sent without a permit', async () => {
  const { marketplace, permitHandler, sendDraft } = await setUpDraft();
  permitHandler.mockReturnValueOnce(createErrorResponse(409, 'dailyLimitReached'));

  await expect(sendDraft()).rejects.toMatchObject({ code: 'dailyLimitReached' });

  expect(marketplace.sendReply.mock.calls).toEqual([]);
});

test('text that is typed during a send stays in the draft', async () => {
  const { sendDraft } = await setUpDraft();

  await Promise.all([sendDraft(), updateReplyDraft(DRAFT_KEY, { text: ' Yes And one more thing' })]);

  expect(getReplyDraft(DRAFT_KEY).text).toBe('And one more thing');
});
