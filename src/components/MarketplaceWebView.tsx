import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBackHandler } from '../hooks/useBackHandler';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';
import type { WebPageHandle } from '../services/device/WebPage';
import { MarketplaceError } from '../services/marketplace/errors';
import { defineStyles } from '../theme/defineStyles';
import { LoadingState } from './LoadingState';
import { QueryFallback } from './QueryFallback';

interface Props {
  url: string;
  onNavigate: () => void;
}

/**
 * A page of the marketplace's website, with loading, error and offline states.
 * Its parent must start at the top of the window: the keyboard's overlap is computed from the position in the parent.
 */
export function MarketplaceWebView({ url, onNavigate }: Props): ReactElement {
  const { WebPage } = useServices().device;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const pageRef = useRef<WebPageHandle>(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  useBackHandler(useIsFocused(), () => {
    if (!pageRef.current?.goBack()) navigation.goBack();
  });

  function handleNavigation(): void {
    setHasLoaded(true);
    onNavigate();
  }

  function reloadPage(): void {
    setHasLoaded(false);
    setError(null);
  }

  if (error || (!isOnline && !hasLoaded))
    return <QueryFallback query={{ error, isFetching: false, refetch: reloadPage }} />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <WebPage
        ref={pageRef}
        url={url}
        onNavigate={handleNavigation}
        onError={() => setError(new MarketplaceError('network', `Cannot load ${url}`))}
      />
      {!hasLoaded && (
        <View style={[StyleSheet.absoluteFill, styles.container]}>
          <LoadingState />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
}));
