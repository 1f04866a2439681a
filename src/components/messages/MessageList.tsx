import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Message, Thread } from '../../services/marketplace/types';
import { spacing } from '../../theme/tokens';
import { MessageBubble } from './MessageBubble';

export function MessageList({ thread }: { thread: Thread }): ReactElement {
  const listRef = useRef<FlatList<Message>>(null);
  const lastMessageId = thread.messages.at(-1)?.id;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [lastMessageId]);

  // An inverted list keeps the newest message in view while the keyboard and the composer change its height.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={[...thread.messages].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageBubble message={item} buyerName={thread.buyerName} />}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, padding: spacing.lg } });
