import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupEditor } from '../../components/batches/GroupEditor';
import { GroupingProgress } from '../../components/batches/GroupingProgress';
import { UngroupedState } from '../../components/batches/UngroupedState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBatch } from '../../hooks/useBatch';
import type { ScreenProps } from '../../navigation/routes';
import type { Batch } from '../../services/api/types';

function isGrouped({ status, itemCount }: Batch): boolean {
  // With items, `failed` means that their generation failed.
  return status === 'failed' ? itemCount > 0 : status !== 'uploading' && status !== 'grouping';
}

export function GroupingScreen({ route }: ScreenProps<'Grouping'>): ReactElement {
  const { t } = useTranslation('batches');
  const batchQuery = useBatch(route.params.batchId);
  const batch = batchQuery.data;

  if (batch && isGrouped(batch)) {
    return (
      <Screen>
        <GroupEditor key={batch.id} batch={batch} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('picker.title')} />
      {!batch && <QueryFallback query={batchQuery} />}
      {batch && (batch.status === 'grouping' ? <GroupingProgress batch={batch} /> : <UngroupedState batch={batch} />)}
    </Screen>
  );
}
