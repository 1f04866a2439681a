import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServices } from '../../hooks/useServices';
import { deleteBatch } from '../../store/batches/batchActions';
import type { RecentBatch } from '../../store/batches/recentBatches';
import { removeUpload } from '../../store/batches/uploadActions';
import { ConfirmDialog } from '../ConfirmDialog';

interface Props {
  batch: RecentBatch;
  onClose: () => void;
}

export function BatchDeletionDialog({ batch, onClose }: Props): ReactElement {
  const { t } = useTranslation('home');
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const deletion = useMutation({
    async mutationFn() {
      if (batch.kind === 'remote') await deleteBatch(services, batch.id);
      // Removing each photo also works offline, and while it uploads.
      else for (const { id } of batch.uploads) removeUpload(id);
    },
    onSuccess: onClose,
  });
  const hasDrafts = batch.kind === 'remote' && batch.summary.itemCounts.pushed > 0;

  return (
    <ConfirmDialog
      isOpen
      icon="trash-outline"
      title={t('deletion.title')}
      message={t(hasDrafts ? 'deletion.messageWithDrafts' : 'deletion.message', {
        marketplace: services.config.marketplace.name,
      })}
      confirmLabel={t('deletion.confirm')}
      isBusy={deletion.isPending}
      error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
