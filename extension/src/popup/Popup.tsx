import { useEffect, useLayoutEffect, type ReactElement } from 'react';

import { refreshSettings } from '../api';
import { i18n } from '../locales/i18n';
import { storedPairing } from '../storage';
import { ItemList } from './ItemList';
import { PairingForm } from './PairingForm';
import { UnpairButton } from './UnpairButton';
import { useStoredValue } from './useStoredValue';

export function Popup(): ReactElement | null {
  const pairing = useStoredValue(storedPairing);
  const isPaired = !!pairing;
  const language = pairing?.interfaceLanguage ?? navigator.language;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    document.documentElement.lang = i18n.resolvedLanguage ?? language;
  }, [language]);

  useEffect(() => {
    // After a failure the stored language stays, and the item list reports the error.
    if (isPaired) refreshSettings().catch(() => undefined);
  }, [isPaired]);

  if (pairing === undefined) return null;
  return (
    <>
      <header>
        <img src="/icon/128.png" alt="" />
        <h1>Hemlist</h1>
        {pairing && <UnpairButton />}
      </header>
      {pairing ? <ItemList /> : <PairingForm />}
    </>
  );
}
