import type { ReactElement } from 'react';

import type { WebPageProps } from '../../src/services/device/WebPage';

export function PreviewWebPage({ url, onNavigate, onError }: WebPageProps): ReactElement {
  return <iframe title="Marketplace" src={url} onLoad={onNavigate} onError={onError} style={{ flex: 1, border: 0 }} />;
}
