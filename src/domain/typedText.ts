const CONTROL_CHARACTER_PATTERN = /(?![\t\n])\p{Cc}/gu;

/** Keeps tabs and line feeds. The server refuses NUL, and the seller cannot see a pasted one to delete it. */
export function removeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, '');
}
