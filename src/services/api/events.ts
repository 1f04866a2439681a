import EventSource from 'react-native-sse';

import { getAuthorizationHeaders } from './client';
import type { ServerEvent } from './types';

const RECONNECT_DELAY_MS = 3000;

interface EventStreamOptions {
  baseUrl: string;
  token: string;
  /** Called on every connection. Events sent while the stream was down are not replayed. */
  onOpen: () => void;
  onEvent: (event: ServerEvent) => void;
}

/** Keeps the account's event stream open until the returned function is called. */
export function subscribeToEvents({ baseUrl, token, onOpen, onEvent }: EventStreamOptions): () => void {
  let source = openSource(0);

  function openSource(delayMs: number): EventSource {
    const newSource = new EventSource(`${baseUrl}/events`, {
      headers: getAuthorizationHeaders(token),
      timeoutBeforeConnection: delayMs,
      pollingInterval: RECONNECT_DELAY_MS,
      lineEndingCharacter: '\n',
    });
    newSource.addEventListener('open', onOpen);
    newSource.addEventListener('message', ({ data }) => {
      if (data) onEvent(JSON.parse(data) as ServerEvent);
    });
    newSource.addEventListener('error', (event) => {
      // The library reconnects after an HTTP error status, but not after a network failure.
      if (event.type === 'error' && event.xhrStatus >= 400) return;
      newSource.close();
      source = openSource(RECONNECT_DELAY_MS);
    });
    return newSource;
  }

  return () => source.close();
}
