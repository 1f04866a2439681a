import type { Schemas } from '../../src/services/api/types';
import type { Message, Thread } from '../../src/services/marketplace/types';
import { createListing, createPricingServices } from './pricing';

const SENT_AT = '2027-01-05T12:00:00Z';

export const QUESTION: Message = { id: 'm-1', type: 'text', sender: 'buyer', text: 'Dispo ?', sentAt: SENT_AT };
export const THREAD: Thread = { id: 't-1', buyerName: 'thrift.magpie', listing: createListing(), messages: [QUESTION] };

const SUGGESTIONS: Schemas['Reply'][] = [
  { kind: 'answer', text: 'Oui, toujours.', translation: 'Yes, it still is.' },
  { kind: 'decline', text: 'Non merci.', translation: 'No, thanks.' },
];

export function createReply(text: string): Message {
  return { id: 'm-2', type: 'text', sender: 'seller', text, sentAt: SENT_AT };
}

/** A shop with one unanswered thread. Every reply is stored, and `permitHandler` answers the permit requests. */
export async function createMessageServices() {
  const context = await createPricingServices();
  const { services, server, marketplace } = context;
  marketplace.getThread.mockResolvedValue(THREAD);
  marketplace.sendReply.mockImplementation(({ text }) =>
    Promise.resolve({ outcome: 'sent', message: createReply(text) }),
  );
  server.setHandler('POST /threads/suggest', () => ({ language: 'fr', replies: SUGGESTIONS }));

  // A permit's path has a random id, so it cannot be a route of the fake server.
  const permitHandler = jest.fn<Response, [method: string, url: string]>(() => new Response(null, { status: 204 }));
  services.api.use({
    onRequest: ({ request, schemaPath }) =>
      schemaPath === '/reply-permits/{id}' ? permitHandler(request.method, request.url) : undefined,
  });
  return { ...context, permitHandler };
}
