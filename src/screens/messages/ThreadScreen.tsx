import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Column } from '../../components/Layout';
import { MessageList } from '../../components/messages/MessageList';
import { ReplyBar } from '../../components/messages/ReplyBar';
import { ThreadListingBar } from '../../components/messages/ThreadListingBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShopToolGate } from '../../components/shop/ShopToolGate';
import { useThread } from '../../hooks/messages/useThreads';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation('messages');
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const query = useThread(route.params.threadId);
  const thread = query.data;

  return (
    <Screen>
      {/* The keyboard covers the home indicator, so the reply bar's bottom inset may lie beneath it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.content}>
        <ScreenHeader title={thread?.buyerName ?? t('thread.title')} />
        <ShopToolGate>
          {(shop) =>
            thread ? (
              <>
                <ThreadListingBar listing={thread.listing} />
                {query.error && isOnline && (
                  <Column style={styles.notice}>
                    <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />
                  </Column>
                )}
                <MessageList thread={thread} />
                <ReplyBar shopId={shop.id} thread={thread} />
              </>
            ) : (
              <QueryFallback query={query} />
            )
          }
        </ShopToolGate>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, notice: { padding: spacing.md } });
