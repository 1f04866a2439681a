import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { parseDecimalAmount } from '../../domain/money';
import { useSearchSave, type SavedSearch } from '../../hooks/alerts/useSavedSearches';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getSearchName } from '../../store/alerts/searchCriteria';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { PillRow } from '../shop/PillRow';
import { StatusPill } from '../StatusPill';
import { Toggle } from '../Toggle';
import { MatchTile } from './MatchTile';

interface Props {
  search: SavedSearch;
  currency: string;
  /** Undefined for a search that the seller sees for the first time, none of whose matches is marked as new. */
  seenListingIds: string[] | undefined;
  onEdit: () => void;
}

export function SearchCard({ search, currency, seenListingIds, onEdit }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatPrice, formatRecentTime } = useFormatters();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const save = useSearchSave();

  const { size, maxPrice, lastCheckedAt, matches } = search;
  const name = getSearchName(search);
  const isEnabled = save.isPending ? save.variables.enabled : search.enabled;
  const checkStatus = lastCheckedAt
    ? t('search.checked', { time: formatRecentTime(lastCheckedAt) })
    : t('search.unchecked');

  return (
    <Card>
      <Row gap="xs">
        <Column fill>
          <AppText variant="header" role="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {isEnabled ? checkStatus : t('search.paused')}
          </AppText>
        </Column>
        <IconButton icon="create-outline" label={t('search.edit', { name })} disabled={!isOnline} onPress={onEdit} />
        <Toggle
          label={t('search.switch', { name })}
          value={isEnabled}
          disabled={!isOnline}
          onChange={(enabled) => save.mutate({ ...search, enabled }, { onError: showError })}
        />
      </Row>
      {!!(size ?? maxPrice) && (
        <PillRow>
          {!!size && <StatusPill icon="resize-outline" label={t('search.size', { size })} />}
          {!!maxPrice && (
            <StatusPill
              icon="pricetag-outline"
              label={t('search.maxPrice', { price: formatPrice(parseDecimalAmount(maxPrice), currency) })}
            />
          )}
        </PillRow>
      )}
      {matches.length > 0 && (
        <FlatList
          horizontal
          data={matches}
          keyExtractor={({ listingId }) => listingId}
          renderItem={({ item }) => (
            <MatchTile match={item} isNew={seenListingIds?.includes(item.listingId) === false} />
          )}
          initialNumToRender={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          style={styles.matches}
          contentContainerStyle={styles.matchesContent}
        />
      )}
      {matches.length === 0 && isEnabled && !!lastCheckedAt && (
        <Notice icon="search-outline" message={t('search.noMatches')} />
      )}
    </Card>
  );
}

// The matches scroll to the edges of the card.
const styles = StyleSheet.create({
  matches: { marginHorizontal: -spacing.lg },
  matchesContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
