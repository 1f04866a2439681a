import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHashtags, MAX_HASHTAG_COUNT, parseHashtags } from '../../../domain/hashtags';
import { useRefusalMessage } from '../../../hooks/items/useRefusalMessage';
import type { Item } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { defineStyles } from '../../../theme/defineStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { TextField } from '../../TextField';

/** Edits the hashtags as one line of text, so that a half-typed one is stored like any other keystroke. */
export function HashtagField({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const refusalMessage = useRefusalMessage(item.id, 'hashtags');
  const [typedText, setTypedText] = useState<string | null>(null);
  const savedText = formatHashtags(item.hashtags);
  const text =
    typedText !== null && formatHashtags(parseHashtags(typedText).hashtags) === savedText ? typedText : savedText;

  function handleChange(newText: string): void {
    setTypedText(newText);
    editItem(item.id, { hashtags: parseHashtags(newText).hashtags });
  }

  return (
    <TextField
      label={t('listing.hashtags')}
      value={text}
      onChangeText={handleChange}
      onBlur={() => setTypedText(null)}
      multiline
      submitBehavior="blurAndSubmit"
      autoCapitalize="none"
      autoCorrect={false}
      error={
        parseHashtags(text).hasExcess ? t('listing.tooManyHashtags', { count: MAX_HASHTAG_COUNT }) : refusalMessage
      }
      style={styles.input}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  input: { minHeight: MIN_TOUCH_SIZE, color: colors.primary, fontWeight: '500' },
}));
