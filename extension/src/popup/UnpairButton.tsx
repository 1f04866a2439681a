import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unpairExtension } from '../api';
import { ErrorNotice } from './FailureNotice';

export function UnpairButton(): ReactElement {
  const { t } = useTranslation(['extension', 'common']);
  const dialogRef = useRef<HTMLDialogElement>(null);
  const unpairing = useMutation({ mutationFn: unpairExtension });

  return (
    <>
      <button className="link" onClick={() => dialogRef.current?.showModal()}>
        {t('pairing.unpair')}
      </button>
      <dialog ref={dialogRef} aria-label={t('pairing.unpair')}>
        <div className="card">
          <p>{t('pairing.unpairQuestion')}</p>
          <ErrorNotice error={unpairing.error} />
          <div className="actions">
            <button onClick={() => dialogRef.current?.close()}>{t('common:cancel')}</button>
            <button className="solid" disabled={unpairing.isPending} onClick={() => unpairing.mutate()}>
              {t('pairing.unpair')}
            </button>
          </div>
        </div>
      </dialog>
    </>
  );
}
