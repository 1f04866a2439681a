import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Thread } from '../../services/marketplace/types';
import {
  getReplyDraftKey,
  getReplyDraft,
  updateReplyDraft,
  useReplyDraftStore,
} from '../../store/messages/replyDraftStore';
import { sendReplyDraft } from '../../store/messages/sendReply';
import { threadKeys } from '../../store/messages/threads';
import { getMarketplaceKey, shopKeys } from '../../store/shop/shopQueries';
import { useServices } from '../useServices';

export interface SendFailure {
  error: Error;
  /** The marketplace may have stored the reply. */
  isUnconfirmed: boolean;
}

interface ReplyComposer {
  text: string;
  setText: (text: string) => void;
  insertSuggestion: (suggestedText: string) => void;
  sendReply: () => void;
  isSending: boolean;
  failure: SendFailure | null;
}

export function useReplyComposer(shopId: string, thread: Thread): ReplyComposer {
  const services = useServices();
  const { queryClient } = services;
  const key = getReplyDraftKey(shopId, thread.id);
  const { text, attempt } = useReplyDraftStore((state) => getReplyDraft(key, state));
  const [insertedText, setInsertedText] = useState('');

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => sendReplyDraft(services, shopId, thread),
    // The thread shows whether the reply arrived despite the error.
    onError: () =>
      queryClient.invalidateQueries({ queryKey: getMarketplaceKey(shopId, threadKeys.getThreadKey(thread.id)) }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: shopKeys.usage }),
  });

  function setText(newText: string): void {
    if (error) reset();
    void updateReplyDraft(key, { text: newText });
  }

  /** Replaces the previous suggestion while it is unedited, and never the seller's own words. */
  function insertSuggestion(suggestedText: string): void {
    const ownText = text.replace(insertedText, '').trim();
    setText(ownText === '' ? suggestedText : `${ownText} ${suggestedText}`);
    setInsertedText(suggestedText);
  }

  const failure = error && text !== '' ? { error, isUnconfirmed: attempt !== null } : null;
  return { text, setText, insertSuggestion, sendReply: () => mutate(), isSending: isPending, failure };
}
