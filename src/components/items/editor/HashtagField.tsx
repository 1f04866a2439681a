import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_HASHTAG_COUNT, MAX_HASHTAG_LENGTH, parseHashtags } from '../../../domain/hashtags';
import { useRefusalMessage } from '../../../hooks/items/useRefusalMessage';
import type { Item } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { spacing } from '../../../theme/tokens';
import { Field } from '../../Field';
import { InputBox } from '../../InputBox';
import { Row } from '../../Layout';
import { Tag } from '../../Tag';

/** The text that is being typed, and the hashtags that the item had before it. */
interface HashtagInput {
  text: string;
  earlierHashtags: string[];
}

function parseInput({ text, earlierHashtags }: HashtagInput): ReturnType<typeof parseHashtags> {
  return parseHashtags([...earlierHashtags, text].join(' '));
}

/** Shows the hashtags as removable tags. A new one is stored with each keystroke, like any other text. */
export function HashtagField({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  const refusalMessage = useRefusalMessage(item.id, 'hashtags');
  const [input, setInput] = useState<HashtagInput | null>(null);
  const hasExcess = input !== null && parseInput(input).hasExcess;

  function changeInput(newInput: HashtagInput): void {
    setInput(newInput);
    editItem(item.id, { hashtags: parseInput(newInput).hashtags });
  }

  function removeHashtag(removedHashtag: string): void {
    setInput(null);
    editItem(item.id, { hashtags: item.hashtags.filter((hashtag) => hashtag !== removedHashtag) });
  }

  return (
    <Field
      label={t('listing.hashtags', { count: item.hashtags.length, limit: MAX_HASHTAG_COUNT })}
      error={hasExcess ? t('listing.tooManyHashtags', { count: MAX_HASHTAG_COUNT }) : refusalMessage}
    >
      <Row style={styles.tags}>
        {item.hashtags.map((hashtag) => (
          <Tag
            key={hashtag}
            action="remove"
            label={`#${hashtag}`}
            accessibilityLabel={t('listing.removeHashtag', { hashtag })}
            onPress={() => removeHashtag(hashtag)}
          />
        ))}
        {!input && item.hashtags.length < MAX_HASHTAG_COUNT && (
          <Tag
            action="add"
            label={t('listing.addHashtag')}
            onPress={() => setInput({ text: '', earlierHashtags: item.hashtags })}
          />
        )}
      </Row>
      {input && (
        <InputBox
          label={t('listing.newHashtag')}
          placeholder={t('listing.newHashtag')}
          value={input.text}
          onChangeText={(text) => changeInput({ ...input, text })}
          onBlur={() => setInput(null)}
          maxLength={MAX_HASHTAG_LENGTH}
          hasError={hasExcess}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
    </Field>
  );
}

// The negative margin offsets the touch targets' padding.
const styles = StyleSheet.create({ tags: { flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs } });
