/** The unsent reply of each thread. It outlives the app, so that a send can be repeated without a duplicate. */
import { z } from 'zod';

import { createAccountStore } from '../accountStore';

const attemptSchema = z.object({ permitId: z.string(), text: z.string(), afterMessageId: z.string().nullable() });
const draftSchema = z.object({
  text: z.string(),
  /** A send that the marketplace may have stored. */
  attempt: attemptSchema.nullable(),
});

export type SendAttempt = z.infer<typeof attemptSchema>;
export type ReplyDraft = z.infer<typeof draftSchema>;

interface ReplyDraftState {
  drafts: Record<string, ReplyDraft>;
}

const EMPTY_DRAFT: ReplyDraft = { text: '', attempt: null };

export const useReplyDraftStore = createAccountStore<ReplyDraftState>({
  name: 'reply-drafts',
  version: 1,
  schema: z.object({ drafts: z.record(z.string(), draftSchema) }),
  initialState: { drafts: {} },
});

export function getReplyDraftKey(shopId: string, threadId: string): string {
  return `${shopId}/${threadId}`;
}

export function getReplyDraft(key: string, state: ReplyDraftState = useReplyDraftStore.getState()): ReplyDraft {
  return state.drafts[key] ?? EMPTY_DRAFT;
}

/** Changes the draft at once, and resolves when it is on disk. */
export async function updateReplyDraft(key: string, changes: Partial<ReplyDraft>): Promise<void> {
  const drafts = { ...useReplyDraftStore.getState().drafts, [key]: { ...getReplyDraft(key), ...changes } };
  const nonEmptyEntries = Object.entries(drafts).filter(([, { text, attempt }]) => text !== '' || attempt);
  await useReplyDraftStore.setState({ drafts: Object.fromEntries(nonEmptyEntries) });
}

/** Removes a sent reply from the draft, and keeps what the seller has typed since. */
export async function confirmSendAttempt(key: string, attempt: SendAttempt): Promise<void> {
  const draft = getReplyDraft(key);
  if (draft.attempt?.permitId !== attempt.permitId) return;
  const text = draft.text.trimStart();
  const unsentText = text.startsWith(attempt.text) ? text.slice(attempt.text.length).trimStart() : draft.text;
  await updateReplyDraft(key, { text: unsentText, attempt: null });
}
