import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchDeletion } from '../../hooks/alerts/useSavedSearches';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ConfirmDialog } from '../ConfirmDialog';
import { Sheet } from '../Sheet';
import { SearchEditorForm, type SearchEditorProps } from './SearchEditorForm';

export function SearchEditorSheet(props: SearchEditorProps): ReactElement {
  const { t } = useTranslation('alerts');
  const getErrorMessage = useErrorMessage();
  const deletion = useSearchDeletion();
  const { step, setStep, target, requestClose } = props.editor;

  function returnToForm(): void {
    deletion.reset();
    setStep('form');
  }

  return (
    <>
      <Sheet
        title={t(target.isNew ? 'editor.newTitle' : 'editor.editTitle')}
        isOpen={step === 'form'}
        onClose={requestClose}
      >
        <SearchEditorForm {...props} />
      </Sheet>
      <ConfirmDialog
        isOpen={step === 'confirmDiscard'}
        icon="create-outline"
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => setStep('closed')}
        onCancel={returnToForm}
      />
      <ConfirmDialog
        isOpen={step === 'confirmDeletion'}
        icon="trash-outline"
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('editor.delete')}
        isBusy={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(target.id, { onSuccess: () => setStep('closed') })}
        onCancel={returnToForm}
      />
    </>
  );
}
