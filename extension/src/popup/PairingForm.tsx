import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { browser } from 'wxt/browser';

import { pairExtension } from '../api';
import { ErrorNotice } from './FailureNotice';

const SYSTEM_NAMES: Record<string, string | undefined> = {
  win: 'Windows',
  mac: 'macOS',
  cros: 'ChromeOS',
  linux: 'Linux',
};

/** Returns the name under which the app's Settings list this browser. */
async function getBrowserName(): Promise<string> {
  const { os } = await browser.runtime.getPlatformInfo();
  return `${navigator.userAgent.includes('Edg/') ? 'Edge' : 'Chrome'} · ${SYSTEM_NAMES[os] ?? os}`;
}

export function PairingForm(): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  // The server ignores letter case and spaces.
  const pairing = useMutation({ mutationFn: async () => pairExtension({ code, name: await getBrowserName() }) });

  function changeCode(newCode: string): void {
    if (pairing.isError) pairing.reset();
    setCode(newCode);
  }

  function submitCode(event: SyntheticEvent): void {
    event.preventDefault();
    pairing.mutate();
  }

  return (
    <main>
      <section className="hero">
        <h2>{t('pairing.title')}</h2>
        <p>{t('pairing.message')}</p>
      </section>
      <form className="card" onSubmit={submitCode}>
        <label htmlFor="code">{t('pairing.code')}</label>
        <input
          id="code"
          value={code}
          onChange={(event) => changeCode(event.target.value)}
          maxLength={20}
          autoComplete="off"
          spellCheck={false}
          autoFocus
          aria-describedby="code-hint"
          aria-invalid={pairing.isError}
        />
        <ErrorNotice error={pairing.error} />
        <p id="code-hint" className="secondary">
          {t('pairing.hint')}
        </p>
        <button className="solid" disabled={code.trim() === '' || pairing.isPending}>
          {t(pairing.isPending ? 'pairing.submitting' : 'pairing.submit')}
        </button>
      </form>
    </main>
  );
}
