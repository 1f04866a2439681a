import { useState } from 'react';

import { parseDecimalAmount } from '../../domain/money';
import type { PriceRule } from '../../store/shop/shopQueries';
import { useConnectedShop } from '../useConnectedShop';
import { useFormatters } from '../useFormatters';

const DEFAULT_DROP_PERCENT = 10;

export interface RuleForm {
  listingId: string;
  dropPercent: number;
  floorText: string;
}

export interface RuleEditor {
  form: RuleForm | null;
  isOpen: boolean;
  openEditor: (listingId: string, rule: PriceRule | undefined) => void;
  closeEditor: () => void;
  setForm: (form: RuleForm) => void;
}

/** Holds the rule sheet's form outside the sheet, which unmounts while the seller signs in to the marketplace again. */
export function useRuleEditor(): RuleEditor {
  const { formatPriceInput } = useFormatters();
  const isConnected = useConnectedShop() !== null;
  const [form, setForm] = useState<RuleForm | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openEditor(listingId: string, rule: PriceRule | undefined): void {
    const typedFloorText = form?.listingId === listingId ? form.floorText : '';
    setForm({
      listingId,
      dropPercent: rule?.dropPercent ?? form?.dropPercent ?? DEFAULT_DROP_PERCENT,
      // A floor has no default: the seller always enters it.
      floorText: rule ? formatPriceInput(parseDecimalAmount(rule.floorPrice)) : typedFloorText,
    });
    setIsOpen(true);
  }

  return { form, isOpen: isOpen && isConnected, openEditor, closeEditor: () => setIsOpen(false), setForm };
}
