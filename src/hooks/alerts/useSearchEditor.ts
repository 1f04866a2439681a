import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { parseDecimalAmount } from '../../domain/money';
import { EMPTY_SEARCH_FORM, type SearchForm } from '../../store/alerts/searchForm';
import { useConnectedShop } from '../useConnectedShop';
import { useFormatters } from '../useFormatters';
import type { SavedSearch } from './useSavedSearches';

type EditorStep = 'closed' | 'form' | 'confirmDiscard' | 'confirmDeletion';

interface EditorTarget {
  /** A new search gets its id when the editor opens, so that a repeated save cannot create a second one. */
  id: string;
  isNew: boolean;
  enabled: boolean;
  initialForm: SearchForm;
}

export interface SearchEditor {
  step: EditorStep;
  target: EditorTarget;
  form: SearchForm;
  setStep: (step: EditorStep) => void;
  setForm: (form: SearchForm) => void;
  openEditor: (search?: SavedSearch) => void;
  /** Asks first when the form has unsaved changes. */
  requestClose: () => void;
}

function createNewTarget(): EditorTarget {
  return { id: randomUUID(), isNew: true, enabled: true, initialForm: EMPTY_SEARCH_FORM };
}

/** Holds the form outside its sheet, which unmounts behind a dialog and while the seller signs in again. */
export function useSearchEditor(): SearchEditor {
  const { formatPriceInput } = useFormatters();
  const isConnected = useConnectedShop() !== null;
  const [step, setStep] = useState<EditorStep>('closed');
  const [target, setTarget] = useState(createNewTarget);
  const [form, setForm] = useState(EMPTY_SEARCH_FORM);

  function createEditTarget({ id, enabled, keywords, brand, size, maxPrice }: SavedSearch): EditorTarget {
    const maxPriceText = maxPrice ? formatPriceInput(parseDecimalAmount(maxPrice)) : '';
    const initialForm = { keywords, brand: brand ?? '', size: size ?? '', maxPrice: maxPriceText };
    return { id, isNew: false, enabled, initialForm };
  }

  function openEditor(search?: SavedSearch): void {
    const newTarget = search ? createEditTarget(search) : createNewTarget();
    setTarget(newTarget);
    setForm(newTarget.initialForm);
    setStep('form');
  }

  function requestClose(): void {
    setStep(shallow(form, target.initialForm) ? 'closed' : 'confirmDiscard');
  }

  return { step: isConnected ? step : 'closed', target, form, setStep, setForm, openEditor, requestClose };
}
