import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReplySuggestion } from '../../store/messages/replySuggestions';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { SuggestionOption } from './SuggestionOption';

interface Props {
  suggestions: ReplySuggestion[];
  onSelect: (text: string) => void;
  onShowAll: () => void;
}

/** The best suggestion, one tap away above the empty composer. */
export function SuggestionPreview({ suggestions, onSelect, onShowAll }: Props): ReactElement | null {
  const { t } = useTranslation('messages');
  const [firstSuggestion] = suggestions;
  const total = suggestions.length;
  if (!firstSuggestion) return null;

  return (
    <Column style={styles.preview}>
      <Row style={styles.header}>
        <Column fill>
          <AppText variant="fieldLabel" color="secondaryText">
            {t('suggestions.first')}
          </AppText>
        </Column>
        {total > 1 && (
          <Button variant="plain" size="small" label={t('suggestions.showAll', { total })} onPress={onShowAll} />
        )}
      </Row>
      <SuggestionOption suggestion={firstSuggestion} onSelect={onSelect} maxLineCount={2} />
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { marginBottom: spacing.xs },
  // The negative margins offset the button's padding.
  header: { minHeight: 40, marginTop: -spacing.md, marginRight: -spacing.md },
});
