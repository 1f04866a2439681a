import { createSignedInDevice } from './support';

async function prepareThread(otherLogin: string) {
  const device = await createSignedInDevice();
  const thread = (await device.controls.getState()).threads.find((candidate) => candidate.otherLogin === otherLogin)!;
  const reply = { threadId: thread.id, text: 'Yes, it is. ', afterMessageId: String(thread.messages.at(-1)!.id) };
  const countReplies = () => device.countRequests(`POST /conversations/${thread.id}/replies`);
  return { ...device, thread, reply, countReplies };
}

describe('listThreads', () => {
  test('leaves out the threads in which the user is the buyer', async () => {
    const { client, thread } = await prepareThread('attic.finds');
    const threads = await client.listThreads();
    expect(threads).toHaveLength(11);
    expect(threads.map(({ id }) => id)).not.toContain(thread.id);
  });

  test('puts a thread with a new message first, unread', async () => {
    const { client, controls, thread } = await prepareThread('seconda.mano');
    await controls.sendBuyerMessage(thread.id, 'Ciao!');
    const [firstThread] = await client.listThreads();
    expect(firstThread).toMatchObject({ buyerName: 'seconda.mano', isUnread: true, lastMessage: { text: 'Ciao!' } });
  });
});

describe('getThread', () => {
  test('returns offers, status messages and texts', async () => {
    const { client, thread } = await prepareThread('little.hangers');
    expect((await client.getThread(thread.id)).messages).toMatchObject([
      { type: 'offer', sender: 'buyer', priceCents: 500, currency: 'EUR' },
      { type: 'status', text: 'The offer has expired.' },
      { type: 'text', sender: 'seller' },
      { type: 'text', sender: 'buyer' },
    ]);
  });

  test('skips a message of an unknown type', async () => {
    const { client, thread } = await prepareThread('denim.archive');
    expect((await client.getThread(thread.id)).messages).toHaveLength(thread.messages.length - 1);
  });

  test('has no listing once the listing is deleted', async () => {
    const { client, controls, thread } = await prepareThread('thrift.magpie');
    await controls.deleteListing(thread.listingId);
    expect((await client.getThread(thread.id)).listing).toBeNull();
  });
});

describe('sendReply', () => {
  test('appends the reply to the thread', async () => {
    const { client, thread, reply } = await prepareThread('thrift.magpie');
    const { message } = await client.sendReply(reply);
    expect(message).toMatchObject({ sender: 'seller', text: 'Yes, it is.' });
    expect((await client.getThread(thread.id)).messages.at(-1)).toEqual(message);
  });

  test('sends once when it is retried after a lost response', async () => {
    const { client, controls, reply, countReplies } = await prepareThread('thrift.magpie');
    await controls.injectFault('lostResponse');
    await expect(client.sendReply(reply)).rejects.toMatchObject({ kind: 'network' });

    expect(await client.sendReply(reply)).toMatchObject({ outcome: 'alreadySent' });
    expect(await countReplies()).toBe(1);
  });

  test('sends once on a double tap', async () => {
    const { client, reply, countReplies } = await prepareThread('thrift.magpie');
    await Promise.all([client.sendReply(reply), client.sendReply(reply)]);
    expect(await countReplies()).toBe(1);
  });

  test('sends the same text again later in the thread', async () => {
    const { client, reply } = await prepareThread('thrift.magpie');
    const { message } = await client.sendReply(reply);
    expect(await client.sendReply({ ...reply, afterMessageId: message.id })).toMatchObject({ outcome: 'sent' });
  });

  test('refuses a thread in which the user is the buyer', async () => {
    const { client, reply } = await prepareThread('attic.finds');
    await expect(client.sendReply(reply)).rejects.toMatchObject({ kind: 'notFound' });
  });
});

test("removes NUL and half of an emoji from a buyer's message", async () => {
  const { client, controls } = await createSignedInDevice();
  const threadId = (await client.listThreads())[0]!.id;
  await controls.sendBuyerMessage(threadId, '<b>مرحبا</b>\0 👋\ud83d');

  expect((await client.getThread(threadId)).messages.at(-1)).toMatchObject({ text: '<b>مرحبا</b> 👋' });
});
