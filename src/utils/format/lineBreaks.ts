/** Replaces spaces with no-break spaces, so that a figure stays on the line of its unit. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
