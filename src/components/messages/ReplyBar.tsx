import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useReplyComposer } from '../../hooks/messages/useReplyComposer';
import { useReplySuggestions } from '../../hooks/messages/useReplySuggestions';
import { getRemainingCount, useUsage } from '../../hooks/shop/useUsage';
import { useConnectedShop } from '../../hooks/useConnectedShop';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Thread } from '../../services/marketplace/types';
import { findUnansweredMessage } from '../../store/messages/threads';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';
import { SendButton } from './SendButton';
import { SendFailureNotice } from './SendFailureNotice';
import { SuggestionPreview } from './SuggestionPreview';
import { SuggestionSheet } from './SuggestionSheet';

interface Props {
  shopId: string;
  thread: Thread;
}

export function ReplyBar({ shopId, thread }: Props): ReactElement {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const isConnected = useConnectedShop() !== null;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const usage = useUsage().data?.replySend;
  const composer = useReplyComposer(shopId, thread);
  const suggestionQuery = useReplySuggestions(shopId, thread);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isAtLimit = !!usage && getRemainingCount(usage) === 0;
  const canSend = isOnline && !isAtLimit;
  const isPreviewShown = canSend && composer.text === '' && !isKeyboardVisible && !!findUnansweredMessage(thread);

  function selectSuggestion(text: string): void {
    composer.insertSuggestion(text);
    setIsSheetOpen(false);
  }

  return (
    <BottomBar followsKeyboard={false}>
      <OfflineNotice message={t('composer.offline')} />
      {isOnline && isAtLimit && <Notice tone="warning" message={t('composer.limitReached', { limit: usage.limit })} />}
      {canSend && composer.failure && <SendFailureNotice {...composer.failure} />}
      {isPreviewShown && suggestionQuery.data && (
        <SuggestionPreview
          suggestions={suggestionQuery.data}
          onSelect={selectSuggestion}
          onShowAll={() => setIsSheetOpen(true)}
        />
      )}
      <Row gap="sm" style={styles.inputRow}>
        <IconButton
          icon="sparkles-outline"
          color="primary"
          label={t('suggestions.title')}
          disabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
        <Column fill>
          <InputBox
            multiline
            label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            value={composer.text}
            onChangeText={composer.setText}
            style={styles.input}
          />
        </Column>
        <SendButton
          onPress={composer.sendReply}
          disabled={!canSend || composer.text.trim() === ''}
          isSending={composer.isSending}
        />
      </Row>
      {usage && canSend && !isKeyboardVisible && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('composer.remaining', { remaining: getRemainingCount(usage), limit: usage.limit })}
        </AppText>
      )}
      <SuggestionSheet
        isOpen={isSheetOpen && isConnected}
        onClose={() => setIsSheetOpen(false)}
        thread={thread}
        query={suggestionQuery}
        onSelect={selectSuggestion}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  inputRow: { alignItems: 'flex-end' },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 124 },
});
