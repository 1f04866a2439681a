import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../../../src/domain/formatters';
import { parseDecimalAmount } from '../../../src/domain/money';
import type { Item } from '../../../src/services/api/types';

interface ItemCardProps {
  item: Item;
  photoUrl: string | null | undefined;
  children: ReactNode;
}

export function ItemCard({ item, photoUrl, children }: ItemCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatPrice } = createFormatters(i18n.language);
  const title = item.title || t('items.untitled');
  return (
    <article id={item.id} className="card" aria-label={title}>
      <div className="summary">
        <div className="thumbnail">{photoUrl && <img src={photoUrl} alt="" />}</div>
        <div className="facts">
          <h3 dir="auto">{title}</h3>
          {item.priceChosen && (
            <p className="price">{formatPrice(parseDecimalAmount(item.priceChosen), item.currency)}</p>
          )}
        </div>
      </div>
      {children}
    </article>
  );
}
