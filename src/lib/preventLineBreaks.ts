/** Replaces the spaces in `phrase` with non-breaking ones, so that it wraps as a whole. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', '\u00a0');
}
