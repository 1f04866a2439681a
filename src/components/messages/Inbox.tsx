import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '../../hooks/messages/useThreads';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isFromBuyer } from '../../store/messages/threads';
import { ErrorNotice } from '../ErrorNotice';
import { Column } from '../Layout';
import { OfflineNotice } from '../OfflineNotice';
import { QueryFallback } from '../QueryFallback';
import { SegmentedControl } from '../SegmentedControl';
import { ListEmptyState } from '../shop/ListEmptyState';
import { ShopList } from '../shop/ShopList';
import { ThreadCard } from './ThreadCard';

const FILTERS = ['all', 'unanswered'] as const;

export function Inbox({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const query = useInbox();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  if (!query.data) return <QueryFallback query={query} />;

  const unansweredThreads = query.data.filter(({ lastMessage }) => isFromBuyer(lastMessage));
  const total = unansweredThreads.length;

  return (
    <ShopList
      data={filter === 'all' ? query.data : unansweredThreads}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadCard shopId={shopId} thread={item} />}
      ListHeaderComponent={
        <Column gap="md">
          <OfflineNotice message={t('inbox.offline')} />
          {query.error && isOnline && <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />}
          {query.data.length > 0 && (
            <SegmentedControl
              label={t('inbox.filterLabel')}
              choices={FILTERS.map((value) => ({ value, label: t(`inbox.filters.${value}`, { total }) }))}
              value={filter}
              onChange={setFilter}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <ListEmptyState
          icon={filter === 'all' ? 'chatbubbles-outline' : 'checkmark-done-outline'}
          title={t(`inbox.empty.${filter}.title`)}
          message={t(`inbox.empty.${filter}.message`)}
        />
      }
    />
  );
}
