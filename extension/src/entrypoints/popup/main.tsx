import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../../locales/i18n';
import { applyTheme } from '../../popup/applyTheme';
import { Popup } from '../../popup/Popup';

// A popup is open for seconds, so an error and its retry button are shown at once.
const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

applyTheme();
createRoot(document.getElementById('root') as HTMLElement).render(
  <I18nextProvider i18n={i18n}>
    <QueryClientProvider client={queryClient}>
      <Popup />
    </QueryClientProvider>
  </I18nextProvider>,
);
