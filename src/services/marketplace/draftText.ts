import type { DraftFields } from './types';

export const MIN_TITLE_LENGTH = 5;
export const MAX_TITLE_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 2000;

export type TitleError = 'tooShort' | 'tooLong' | 'tooManyCapitals' | 'tooManySymbols';

/** Returns the reason for which the marketplace would refuse `title`. */
export function findTitleError(title: string): TitleError | undefined {
  const { length } = title.trim();
  if (length < MIN_TITLE_LENGTH) return 'tooShort';
  if (length > MAX_TITLE_LENGTH) return 'tooLong';
  if (/\p{Lu}{7}/u.test(title.replace(/\s/g, ''))) return 'tooManyCapitals';
  if (/[\p{P}\p{S}]{3}/u.test(title)) return 'tooManySymbols';
  return undefined;
}

/** Appends each hashtag that fits within `MAX_DESCRIPTION_LENGTH`. The description itself is never truncated. */
export function appendHashtags(description: string, hashtags: readonly string[]): string {
  let text = description.trim();
  let separator = text === '' ? '' : '\n\n';
  for (const hashtag of hashtags) {
    const extendedText = `${text}${separator}#${hashtag.replace(/^#/, '')}`;
    if (extendedText.length > MAX_DESCRIPTION_LENGTH) continue;
    text = extendedText;
    separator = ' ';
  }
  return text;
}

export function buildDraftText(fields: DraftFields): { title: string; description: string } {
  return { title: fields.title.trim(), description: appendHashtags(fields.description, fields.hashtags) };
}
