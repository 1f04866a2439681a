import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';
import type { SavedSearch } from '../../hooks/alerts/useSavedSearches';
import { useSearchEditor } from '../../hooks/alerts/useSearchEditor';
import { useSeenMatches } from '../../hooks/alerts/useSeenMatches';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServices } from '../../hooks/useServices';
import { checkSavedSearches } from '../../store/alerts/searchChecks';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { OfflineNotice } from '../OfflineNotice';
import { ScreenScrollView } from '../ScreenScrollView';
import { ChecksStoppedNotice } from '../shop/ChecksStoppedNotice';
import { AlertNotices } from './AlertNotices';
import { SearchCard } from './SearchCard';
import { SearchEditorSheet } from './SearchEditorSheet';

interface Props {
  searches: SavedSearch[];
  /** The most searches that an account can have, once it is known. */
  limit: number | undefined;
  currency: string;
  refetchSearches: () => Promise<unknown>;
}

export function SearchList({ searches, limit, currency, refetchSearches }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const services = useServices();
  const isOnline = useIsOnline();
  const editor = useSearchEditor();
  const seenListingIds = useSeenMatches(searches);
  const permissionState = useNotificationPermission();
  const refreshControl = usePullToRefresh(() => checkSavedSearches(services).then(refetchSearches));
  const isAtLimit = limit !== undefined && searches.length >= limit;
  const marketplace = services.config.marketplace.name;

  function handleSave(): void {
    editor.setStep('closed');
    // The first search is the moment at which the system's question makes sense to the seller.
    if (searches.length === 0) permissionState.requestPermission();
  }

  return (
    <>
      <ScreenScrollView refreshControl={refreshControl}>
        <OfflineNotice message={t('offline')} />
        <ChecksStoppedNotice />
        {searches.some(({ enabled }) => enabled) && <AlertNotices {...permissionState} />}
        {searches.map((search) => (
          <SearchCard
            key={search.id}
            search={search}
            currency={currency}
            seenListingIds={seenListingIds[search.id]}
            onEdit={() => editor.openEditor(search)}
          />
        ))}
        {searches.length === 0 && (
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message', { marketplace })}
          />
        )}
        <AppText variant="caption" color="secondaryText" align="center">
          {t('schedule')}
        </AppText>
      </ScreenScrollView>
      <BottomBar followsKeyboard={false}>
        {isAtLimit && (
          <AppText variant="caption" color="secondaryText" align="center">
            {t('limitReached', { limit })}
          </AppText>
        )}
        <Button icon="add" label={t('add')} disabled={!isOnline || isAtLimit} onPress={() => editor.openEditor()} />
      </BottomBar>
      <SearchEditorSheet editor={editor} currency={currency} onSaved={handleSave} />
    </>
  );
}
