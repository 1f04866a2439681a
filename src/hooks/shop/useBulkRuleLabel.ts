import { useTranslation } from 'react-i18next';

import type { BulkRule } from '../../domain/bulkPrice';
import { useFormatters } from '../useFormatters';

/** Returns a function that gives a rule's short form: "−10%", "−€2.00" or "= €5.00". */
export function useBulkRuleLabel(currency: string): (rule: BulkRule) => string {
  const { t } = useTranslation('shop');
  const { formatNumber, formatPrice } = useFormatters();

  return (rule) =>
    rule.type === 'percent'
      ? t('percentOff', { percent: formatNumber(rule.percent) })
      : t(`bulk.rule.labels.${rule.type}`, { price: formatPrice(rule.cents, currency) });
}
