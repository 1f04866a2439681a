import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface WebPageProps {
  url: string;
  /** Called after each page load and each navigation within a page. */
  onNavigate: () => void;
  onError: () => void;
}

export function WebPage({ url, onNavigate, onError }: WebPageProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      onLoadEnd={onNavigate}
      onNavigationStateChange={({ loading }) => {
        if (!loading) onNavigate();
      }}
      onError={onError}
      // The system can end the page's process while the seller is in another app, which leaves the view blank.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsBackForwardNavigationGestures
    />
  );
}
