import { decode } from 'html-entities';

const HIDDEN_CONTENT_PATTERN = /<(script|style)\b[\s\S]*?(?:<\/\1\s*>|$)|<!--[\s\S]*?(?:-->|$)/gi;
const LINE_BREAK_PATTERN = /<(?:br|\/?(?:p|div|h[1-6]|ul|ol|tr))\b[^<>]*>/gi;

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function normalizeTitle(title: string): string {
  return title.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the value by which two titles are the same product. */
export function getTitleKey(title: string): string {
  return normalizeTitle(title).toLowerCase();
}

/** Returns the visible text, with one line for each paragraph or list item. */
export function convertHtmlToText(html: string): string {
  const text = html
    .replace(HIDDEN_CONTENT_PATTERN, '')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(/<li\b[^<>]*>\s*/gi, '\n• ')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<\/?[a-z][^<>]*>/gi, '');
  return decode(text)
    .replace(/\s{2,}|[\t\u00a0]/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();
}

/** Cuts `text` to `maxLength` with an ellipsis, and never inside a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
