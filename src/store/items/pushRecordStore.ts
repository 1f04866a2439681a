/** What this phone knows about its latest push of each item. It outlives the app, so that a push can be reconciled. */
import { z } from 'zod';

import { createAccountStore } from '../accountStore';

/** Keeps the stored value far below the 2 MB that AsyncStorage reads back on Android. */
const MAX_CLOSED_RECORD_COUNT = 500;

const pushRecordSchema = z.object({
  itemId: z.string(),
  pushId: z.string(),
  shopId: z.string(),
  /** `started`: this push has created nothing. `creating`: a draft may exist. `closed`: the server has the outcome. */
  stage: z.enum(['started', 'creating', 'closed']),
  /** The marketplace's ids of the photos in the latest create call. They identify its draft. */
  photoIds: z.array(z.string()),
  /** When that call was sent, in milliseconds since the epoch. It is removed once the marketplace has answered. */
  unansweredCreateTime: z.number().optional(),
  draftId: z.string().nullable(),
  unfilledFields: z.array(z.enum(['category', 'brand', 'size', 'colour', 'condition'])),
});

export type PushRecord = z.infer<typeof pushRecordSchema>;

interface PushRecordState {
  /** Newest first. */
  records: PushRecord[];
}

export const usePushRecordStore = createAccountStore<PushRecordState>({
  name: 'pushes',
  version: 1,
  schema: z.object({ records: z.array(pushRecordSchema) }),
  initialState: { records: [] },
});

export function findPushRecord(
  itemId: string,
  state: PushRecordState = usePushRecordStore.getState(),
): PushRecord | undefined {
  return state.records.find((record) => record.itemId === itemId);
}

export function getPushRecord(itemId: string): PushRecord {
  const record = findPushRecord(itemId);
  if (!record) throw new Error(`Item ${itemId} has no push record`);
  return record;
}

/** Resolves once the record is on disk, and rejects if the write fails. */
export async function savePushRecord(record: PushRecord): Promise<void> {
  const otherRecords = usePushRecordStore.getState().records.filter(({ itemId }) => itemId !== record.itemId);
  const records = [record, ...otherRecords].filter(
    ({ stage }, index) => stage !== 'closed' || index < MAX_CLOSED_RECORD_COUNT,
  );
  // The setState of a persisted store returns the promise of its storage write.
  await usePushRecordStore.setState({ records });
}

export function updatePushRecord(itemId: string, changes: Partial<PushRecord>): Promise<void> {
  return savePushRecord({ ...getPushRecord(itemId), ...changes });
}

export async function closePushRecord(itemId: string): Promise<void> {
  if (findPushRecord(itemId)) await updatePushRecord(itemId, { stage: 'closed' });
}
