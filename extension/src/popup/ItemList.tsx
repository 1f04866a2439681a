import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToFailure } from '../failure';
import { removePushStates } from '../pushStates';
import { storedPushStates } from '../storage';
import { EmptyState } from './EmptyState';
import { QueueBar } from './QueueBar';
import { ReadyItemCard } from './ReadyItemCard';
import { SavedDraftCard } from './SavedDraftCard';
import { useFailureMessage } from './useFailureMessage';
import { useItems } from './useItems';
import { useStoredValue } from './useStoredValue';

export function ItemList(): ReactElement {
  const { t } = useTranslation(['extension', 'common']);
  const getFailureMessage = useFailureMessage();
  const items = useItems();
  const statesByItemId = useStoredValue(storedPushStates) ?? {};
  const entries = items.data ?? [];

  // An item that is saved while the popup is open keeps its position, so that no button moves under the pointer.
  const earlierDrafts = Object.values(statesByItemId)
    .filter((state) => state?.status === 'saved')
    .filter((draft) => !entries.some(({ item }) => item.id === draft.item.id));

  return (
    <>
      <main>
        {earlierDrafts.length > 0 && (
          <div className="section-title">
            <h2>{t('items.saved')}</h2>
            <button
              className="link"
              onClick={() => void removePushStates(['saved', 'failed']).then(() => items.refetch())}
            >
              {t('items.clear')}
            </button>
          </div>
        )}
        {earlierDrafts.map((draft) => (
          <SavedDraftCard key={draft.item.id} draft={draft} />
        ))}

        {entries.length > 0 && <h2>{t('items.ready')}</h2>}
        {entries.map((entry) => {
          const state = statesByItemId[entry.item.id];
          if (state?.status === 'saved') return <SavedDraftCard key={entry.item.id} draft={state} />;
          return <ReadyItemCard key={entry.item.id} {...entry} state={state} />;
        })}

        {items.isPending && <progress aria-label={t('common:loading')} />}
        {items.isSuccess && entries.length === 0 && (
          <EmptyState tone="primary" title={t('items.emptyTitle')} message={t('items.emptyMessage')} />
        )}
        {items.isError && (
          <EmptyState
            tone="danger"
            title={t('common:loadFailed')}
            message={getFailureMessage(convertToFailure(items.error))}
          >
            <button onClick={() => void items.refetch()}>{t('common:retry')}</button>
          </EmptyState>
        )}
        {items.hasNextPage && (
          <button disabled={items.isFetching} onClick={() => void items.fetchNextPage()}>
            {t('items.showMore')}
          </button>
        )}
      </main>
      <QueueBar entries={entries} statesByItemId={statesByItemId} />
    </>
  );
}
