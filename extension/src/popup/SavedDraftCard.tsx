import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDraftUrl } from '../../../src/services/marketplace/urls';
import { config } from '../config';
import type { SavedDraft } from '../storage';
import { ItemCard } from './ItemCard';

export function SavedDraftCard({ draft }: { draft: SavedDraft }): ReactElement {
  const { t } = useTranslation(['extension', 'attributes']);
  const fields = draft.unfilledFields.map((name) => t(`attributes:fields.${name}`)).join(', ');

  return (
    <ItemCard item={draft.item} photoUrl={draft.photoUrl}>
      <div className="result">
        <div role="status">
          <strong className="success">{t('push.saved')}</strong>
          <p className={fields ? 'warning' : 'secondary'}>
            {fields ? t('push.unfilled', { fields }) : t('push.complete')}
          </p>
        </div>
        <a className="button" href={getDraftUrl(config.marketplace, draft.draftId)} target="_blank" rel="noreferrer">
          {t('push.openDraft')}
        </a>
      </div>
    </ItemCard>
  );
}
