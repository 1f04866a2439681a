import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { Services } from '../../services/services';
import { cacheStatusChange, getItemParams } from './itemCache';
import { closePushRecord, getPushRecord } from './pushRecordStore';

type PushReport = Schemas['PushReportRequest'];

/** Tells the server how a push ended, whichever device ran it. */
export async function reportPush({ api, queryClient }: Services, itemId: string, body: PushReport): Promise<void> {
  const item = await readData(api.POST('/items/{id}/push/result', { params: getItemParams(itemId), body }));
  cacheStatusChange(queryClient, item);
  await closePushRecord(itemId);
}

/** Reports this phone's own push of the item. */
export function reportOwnPush(services: Services, itemId: string, report: Omit<PushReport, 'pushId'>): Promise<void> {
  return reportPush(services, itemId, { pushId: getPushRecord(itemId).pushId, ...report });
}
