import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { WebView } from 'react-native-webview';

export interface WebPageHandle {
  /** Opens the previous page. Returns false when the history has none. */
  goBack: () => boolean;
}

export interface WebPageProps {
  ref: Ref<WebPageHandle>;
  url: string;
  /** Called after each page load and each navigation within a page. */
  onNavigate: () => void;
  onError: () => void;
}

export function WebPage({ ref, url, onNavigate, onError }: WebPageProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useImperativeHandle(ref, () => ({
    goBack() {
      if (canGoBack) webViewRef.current?.goBack();
      return canGoBack;
    },
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      onLoadEnd={onNavigate}
      onNavigationStateChange={(state) => {
        setCanGoBack(state.canGoBack);
        if (!state.loading) onNavigate();
      }}
      onError={onError}
      // The system can end the page's process while the seller is in another app, which leaves the view blank.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsBackForwardNavigationGestures
    />
  );
}
