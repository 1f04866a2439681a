import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PushStatesByItemId } from '../storage';
import { sendCommand } from './sendCommand';
import { isItemComplete, type ItemEntry } from './useItems';

interface QueueBarProps {
  entries: ItemEntry[];
  statesByItemId: PushStatesByItemId;
}

/** Pushes every complete item, stops the waiting pushes, and links to a failure, which can be far down the list. */
export function QueueBar({ entries, statesByItemId }: QueueBarProps): ReactElement {
  const { t } = useTranslation();
  const runningCount = Object.values(statesByItemId).filter((state) => state?.status === 'running').length;
  const pushableEntries = entries.filter(
    ({ item, foreignPush }) => isItemComplete(item) && !foreignPush && statesByItemId[item.id]?.status !== 'saved',
  );
  const failedEntries = entries.filter(({ item }) => statesByItemId[item.id]?.status === 'failed');

  function pushAllItems(): void {
    for (const { item } of pushableEntries) sendCommand({ type: 'pushItem', item });
  }

  return (
    <footer>
      {entries.length > 1 && failedEntries[0] && (
        <a className="danger" href={`#${failedEntries[0].item.id}`}>
          {t('queue.failed', { count: failedEntries.length })}
        </a>
      )}
      {runningCount === 0 && pushableEntries.length > 1 && (
        <button className="solid" onClick={pushAllItems}>
          {t('queue.saveAll', { total: pushableEntries.length })}
        </button>
      )}
      {runningCount > 1 && (
        <div className="result">
          <strong role="status">{t('queue.remaining', { total: runningCount })}</strong>
          <button onClick={() => sendCommand({ type: 'clearQueue' })}>{t('queue.stop')}</button>
        </div>
      )}
      <p>{t(runningCount > 0 ? 'push.canClose' : 'items.draftsOnly')}</p>
    </footer>
  );
}
