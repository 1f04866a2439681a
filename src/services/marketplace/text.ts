/** Removes NUL and unpaired surrogates, for which Hemlist's server would refuse a whole request. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1');
}

/** `maxLength` counts code points, so that no emoji is cut in half. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
