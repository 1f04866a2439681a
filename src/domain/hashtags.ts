export const MAX_HASHTAG_COUNT = 5;
export const MAX_HASHTAG_LENGTH = 100;

/** Parses hashtags as people type them: "#denim #y2k", "denim, y2k". Those beyond the maximum are left out. */
export function parseHashtags(text: string): { hashtags: string[]; hasExcess: boolean } {
  const words = [...new Set(text.match(/[^\s,;#]+/g))];
  return { hashtags: words.slice(0, MAX_HASHTAG_COUNT), hasExcess: words.length > MAX_HASHTAG_COUNT };
}

export function formatHashtags(hashtags: readonly string[]): string {
  return hashtags.map((hashtag) => `#${hashtag}`).join(' ');
}
