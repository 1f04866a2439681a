import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchSave } from '../../hooks/alerts/useSavedSearches';
import type { SearchEditor } from '../../hooks/alerts/useSearchEditor';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { parseSearchForm } from '../../store/alerts/searchForm';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';
import { SearchFormFields } from './SearchFormFields';

export interface SearchEditorProps {
  editor: SearchEditor;
  currency: string;
  onSaved: () => void;
}

export function SearchEditorForm({ editor, currency, onSaved }: SearchEditorProps): ReactElement {
  const { t } = useTranslation('alerts');
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const save = useSearchSave();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { id, enabled, isNew } = editor.target;

  function submitForm(): void {
    setHasSubmitted(true);
    const criteria = parseSearchForm(editor.form, currency);
    if (criteria) save.mutate({ id, enabled, ...criteria }, { onSuccess: onSaved });
  }

  return (
    <Column gap="xl">
      <SearchFormFields form={editor.form} onChange={editor.setForm} currency={currency} hasSubmitted={hasSubmitted} />
      <Column gap="sm">
        <OfflineNotice message={t('offline')} />
        {save.error && isOnline && <Notice tone="danger" message={getErrorMessage(save.error)} />}
        <Button
          label={t('editor.save')}
          busyLabel={t('editor.saving')}
          isBusy={save.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
        {!isNew && (
          <Button
            variant="plain"
            icon="trash-outline"
            label={t('editor.delete')}
            disabled={!isOnline || save.isPending}
            onPress={() => editor.setStep('confirmDeletion')}
          />
        )}
      </Column>
    </Column>
  );
}
