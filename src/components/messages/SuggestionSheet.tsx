import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../services/marketplace/types';
import type { ReplySuggestion } from '../../store/messages/replySuggestions';
import { findUnansweredMessage } from '../../store/messages/threads';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { QueryFallback } from '../QueryFallback';
import { Sheet, type SheetState } from '../Sheet';
import { MessageBubble } from './MessageBubble';
import { SuggestionOption } from './SuggestionOption';

interface Props extends SheetState {
  thread: Thread;
  query: UseQueryResult<ReplySuggestion[]>;
  onSelect: (text: string) => void;
}

export function SuggestionSheet({ thread, query, onSelect, ...sheetState }: Props): ReactElement {
  const { t } = useTranslation('messages');
  // The sheet covers the end of the thread, so it repeats what it answers.
  const unansweredMessage = findUnansweredMessage(thread);

  return (
    <Sheet title={t('suggestions.title')} {...sheetState}>
      {unansweredMessage && <MessageBubble message={unansweredMessage} buyerName={thread.buyerName} />}
      {query.data ? (
        <>
          <Column gap="sm">
            {query.data.map((suggestion) => (
              <SuggestionOption key={suggestion.text} suggestion={suggestion} onSelect={onSelect} />
            ))}
          </Column>
          <AppText variant="caption" color="secondaryText" align="center">
            {t('suggestions.hint')}
          </AppText>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
