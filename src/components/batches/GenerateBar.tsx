import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '../../domain/groups';
import type { BatchGeneration } from '../../hooks/batches/useBatchGeneration';
import { useAttributeChoices } from '../../hooks/useAttributeChoices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useItemDefaultsStore } from '../../store/batches/itemDefaultsStore';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { Column } from '../Layout';
import { OfflineNotice } from '../OfflineNotice';
import { QuotaChoiceSheet } from '../QuotaChoiceSheet';

interface Props {
  /** The groups that fit in the batch. */
  groups: Group[];
  generation: BatchGeneration;
}

export function GenerateBar({ groups, generation }: Props): ReactElement {
  const { t } = useTranslation(['batches', 'attributes']);
  const isOnline = useIsOnline();
  const defaults = useItemDefaultsStore();
  const conditionChoices = useAttributeChoices('condition');
  const departmentChoices = useAttributeChoices('department');
  const [isChoosingGroups, setIsChoosingGroups] = useState(false);
  const { quota, isGenerating, generateGroups, openPlans } = generation;

  function handleGenerate(): void {
    if (!quota || quota.remainingGenerations >= groups.length) generateGroups(groups.map(({ id }) => id));
    else if (quota.remainingGenerations > 0) setIsChoosingGroups(true);
    else openPlans(quota);
  }

  return (
    <BottomBar>
      <Column>
        <AppText variant="caption" color="secondaryText">
          {t(defaults.department ? 'grouping.defaultsHint' : 'grouping.departmentHint')}
        </AppText>
        <ChipGroup
          layout="scroll"
          label={t('attributes:fields.department')}
          choices={departmentChoices}
          value={defaults.department}
          onChange={(department) => useItemDefaultsStore.setState({ department })}
        />
        <ChipGroup
          layout="scroll"
          label={t('attributes:fields.condition')}
          choices={conditionChoices}
          value={defaults.condition}
          onChange={(condition) => useItemDefaultsStore.setState({ condition })}
        />
      </Column>
      <OfflineNotice />
      <Button
        icon="sparkles"
        label={t('grouping.generate', { count: groups.length })}
        busyLabel={t('grouping.generating')}
        isBusy={isGenerating}
        disabled={!isOnline || groups.length === 0}
        onPress={handleGenerate}
      />
      {quota && (
        <QuotaChoiceSheet
          isOpen={isChoosingGroups && isOnline}
          onClose={() => setIsChoosingGroups(false)}
          title={t('quota.title', { count: quota.remainingGenerations })}
          message={t('quota.message', { count: quota.remainingGenerations })}
          options={groups.map(({ id, photoIds }, index) => ({
            id,
            label: t('itemName', { number: index + 1 }),
            cover: { photoId: photoIds[0] },
          }))}
          limit={quota.remainingGenerations}
          getConfirmLabel={(count) => t('grouping.generate', { count })}
          onConfirm={generateGroups}
          onOpenPlans={() => openPlans(quota)}
        />
      )}
    </BottomBar>
  );
}
