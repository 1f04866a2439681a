import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  MAX_BULK_PERCENT,
  MIN_BULK_PERCENT,
  MIN_RULE_CENTS,
  parseBulkRule,
  type BulkRule,
} from '../../../domain/bulkPrice';
import { useBulkRuleLabel } from '../../../hooks/shop/useBulkRuleLabel';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { ChipGroup } from '../../ChipGroup';
import { PriceField } from '../../PriceField';
import { SegmentedControl } from '../../SegmentedControl';
import { Sheet, type SheetState } from '../../Sheet';
import { TextField } from '../../TextField';

export const DEFAULT_BULK_RULE = { type: 'percent', percent: 10 } satisfies BulkRule;

const RULE_TYPES = ['percent', 'amount', 'fixed'] as const;
/** Percentages, or whole currency units. */
const PRESET_VALUES = { percent: [5, 10, 20, 30], amount: [1, 2, 5], fixed: [5, 10, 15] };

interface Props extends SheetState {
  currency: string;
  onConfirm: (rule: BulkRule) => void;
}

export function BulkRuleSheet({ currency, onConfirm, isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const getRuleLabel = useBulkRuleLabel(currency);
  const [type, setType] = useState<BulkRule['type']>(DEFAULT_BULK_RULE.type);
  const [texts, setTexts] = useState({ percent: String(DEFAULT_BULK_RULE.percent), amount: '', fixed: '' });
  const rule = parseBulkRule(type, texts[type], currency);

  function setText(text: string): void {
    setTexts({ ...texts, [type]: text });
  }

  function confirmRule(): void {
    if (!rule) return;
    onConfirm(rule);
    onClose();
  }

  const fieldProps = {
    label: t(`bulk.rule.fields.${type}`),
    value: texts[type],
    onChangeText: setText,
    onSubmitEditing: confirmRule,
    selectTextOnFocus: true,
  };
  const percentError = t('bulk.rule.percentError', { minimum: MIN_BULK_PERCENT, maximum: MAX_BULK_PERCENT });
  const presets = PRESET_VALUES[type].map((value) => ({
    value: String(value),
    label: getRuleLabel(type === 'percent' ? { type, percent: value } : { type, cents: value * 100 }),
  }));

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('bulk.rule.title')}>
      <SegmentedControl
        label={t('bulk.rule.type')}
        choices={RULE_TYPES.map((value) => ({ value, label: t(`bulk.rule.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      {type === 'percent' ? (
        <TextField
          {...fieldProps}
          inputMode="decimal"
          maxLength={8}
          suffix={
            <AppText variant="bodyStrong" color="secondaryText" style={styles.percentSign}>
              %
            </AppText>
          }
          error={!rule && texts.percent !== '' ? percentError : undefined}
        />
      ) : (
        <PriceField {...fieldProps} currency={currency} minCents={MIN_RULE_CENTS[type]} />
      )}
      <ChipGroup label={t('presets')} choices={presets} value={texts[type]} onChange={setText} />
      <Button label={t('bulk.rule.confirm')} disabled={!rule} onPress={confirmRule} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ percentSign: { paddingRight: spacing.md } });
