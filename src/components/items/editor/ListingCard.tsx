import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { getLanguageChoices } from '../../../locales/languages';
import type { Item } from '../../../services/api/types';
import { findTitleError, MAX_TITLE_LENGTH, MIN_TITLE_LENGTH } from '../../../services/marketplace/draftText';
import { editItem } from '../../../store/items/editStore';
import { rewriteText } from '../../../store/items/itemActions';
import { hasGarmentFacts } from '../../../store/items/itemState';
import { Button } from '../../Button';
import { Row } from '../../Layout';
import { FormCard } from './FormCard';
import { HashtagField } from './HashtagField';
import { ItemTextField } from './ItemTextField';
import { SelectField } from './SelectField';

function RegenerationButtons({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const isOnline = useIsOnline();
  const regeneration = useAction((services) => rewriteText(services, item.id, 'regenerate'));
  const undo = useAction((services) => rewriteText(services, item.id, 'regenerate/undo'));
  const isDisabled = !isOnline || regeneration.isPending || undo.isPending;

  return (
    <Row gap="sm">
      <Button
        fill
        variant="tinted"
        size="small"
        icon="sparkles-outline"
        label={t('listing.regenerate')}
        onPress={regeneration.mutate}
        isBusy={regeneration.isPending}
        disabled={isDisabled || !hasGarmentFacts(item)}
      />
      {item.canUndoRegeneration && (
        <Button
          variant="outline"
          size="small"
          icon="arrow-undo-outline"
          label={t('common:undo')}
          onPress={undo.mutate}
          isBusy={undo.isPending}
          disabled={isDisabled}
        />
      )}
    </Row>
  );
}

export function ListingCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  const marketplace = useServices().config.marketplace.name;
  const languages = useAccount().data?.availableListingLanguages ?? [item.language];
  const isTextEmpty = item.title === '' && item.description === '';
  const titleError = isTextEmpty ? undefined : findTitleError(item.title);

  return (
    <FormCard icon="document-text-outline" title={t('listing.heading')}>
      <ItemTextField
        item={item}
        field="title"
        label={t('listing.title')}
        error={
          titleError &&
          t(`listing.titleErrors.${titleError}`, { marketplace, minimum: MIN_TITLE_LENGTH, maximum: MAX_TITLE_LENGTH })
        }
        style={styles.title}
      />
      <ItemTextField item={item} field="description" label={t('listing.description')} />
      <HashtagField item={item} />
      <SelectField
        label={t('listing.language')}
        hint={item.isTextEdited ? t('listing.editedHint') : undefined}
        choices={getLanguageChoices(languages)}
        value={item.language}
        onChange={(language) => editItem(item.id, { language })}
      />
      <RegenerationButtons item={item} />
    </FormCard>
  );
}

const styles = StyleSheet.create({ title: { fontWeight: '600' } });
