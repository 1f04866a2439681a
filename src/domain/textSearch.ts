export function normalizeWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .split(/\s+/);
}

/** Returns whether each word of `search` occurs in `text`, whatever its case, accents and punctuation. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeWords(text).join(' ');
  return normalizeWords(search).every((word) => normalizedText.includes(word));
}
