import { useTranslation } from 'react-i18next';

import type { Message } from '../../services/marketplace/types';
import { useFormatters } from '../useFormatters';

/** Returns a function that gives any type of message as plain text. */
export function useMessageText(): (message: Message) => string {
  const { t } = useTranslation('messages');
  const { formatPrice } = useFormatters();

  return (message) => {
    if (message.type !== 'offer') return message.text;
    return t('inbox.offer', { price: formatPrice(message.priceCents, message.currency) });
  };
}
