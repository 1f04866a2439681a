import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PushStatesByItemId } from '../storage';
import { sendCommand } from './sendCommand';
import type { ItemEntry } from './useItems';

interface QueueBarProps {
  entries: ItemEntry[];
  statesByItemId: PushStatesByItemId;
}

/** Pushes every listed item, or stops the pushes that have not started. */
export function QueueBar({ entries, statesByItemId }: QueueBarProps): ReactElement {
  const { t } = useTranslation();
  const runningCount = Object.values(statesByItemId).filter((state) => state?.status === 'running').length;
  const pushableEntries = entries.filter(
    ({ item, foreignPush }) => !foreignPush && statesByItemId[item.id]?.status !== 'saved',
  );

  function pushAllItems(): void {
    for (const { item } of pushableEntries) sendCommand({ type: 'pushItem', item });
  }

  return (
    <footer>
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
