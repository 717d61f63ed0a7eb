import type { InsightFacts } from './insightFacts';

const TAG_PATTERN = /\{[^{}]*\}/g;
const STORE_TAG_PATTERN = /\{store (\d+)\}/g;
const FIGURE_TAG_PATTERN = /\{(amount|percent|count|month) (?:([A-Z]{3}) )?([\d.-]+)\}/g;

/** A figure in any form other than a tag, or the remainder of a broken tag. */
const UNTAGGED_FIGURE_PATTERN = new RegExp(
  String.raw`[{}%]|\p{N}+|\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|` +
    String.raw`(?:thir|four|fif|six|seven|eigh|nine)teen|` +
    String.raw`(?:twen|thir|for|fif|six|seven|eigh|nine)ty|dozen|hundred|thousand|lakh|crore|` +
    String.raw`[mb]illion|per ?cent|half|halved|third|quarter|twice|doubled?|tripled?)s?\b`,
  'iu',
);

function listSupportedTags({ periodMonths, currencies }: InsightFacts): string[] {
  const currencyTags = currencies.flatMap((facts) => {
    const shares = [...facts.byCategory, ...facts.byStore, ...facts.byMonth];
    const amounts = [facts.total, facts.monthlyAverage, ...shares.map(({ total }) => total)];
    return [
      ...amounts.map((amount) => `{amount ${facts.currency} ${amount}}`),
      ...shares.map(({ sharePercent }) => `{percent ${sharePercent}}`),
      ...facts.byMonth.map(({ month }) => `{month ${month}}`),
      ...facts.byStore.map(({ store }) => `{store ${store}}`),
      `{count ${facts.billCount}}`,
    ];
  });
  return [`{count ${periodMonths}}`, ...currencyTags];
}

/** Returns the first figure in `text` that is not a tag for a value in `facts`, or `null`. */
export function findUnsupportedFigure(text: string, facts: InsightFacts): string | null {
  const supportedTags = new Set(listSupportedTags(facts));
  const unsupportedTag = text.match(TAG_PATTERN)?.find((tag) => !supportedTags.has(tag));
  return (
    unsupportedTag ?? UNTAGGED_FIGURE_PATTERN.exec(text.replace(TAG_PATTERN, ' '))?.[0] ?? null
  );
}

/** Replaces each `{store 1}`. Braces in a name become parentheses, so that it is never a tag. */
export function restoreStoreNames(text: string, storeNames: string[]): string {
  return text.replace(STORE_TAG_PATTERN, (_tag, alias: string) =>
    (storeNames[Number(alias) - 1] ?? '').replaceAll('{', '(').replaceAll('}', ')'),
  );
}

interface FigureFormatters {
  formatAmount(amount: number, currency: string): string;
  formatPercent(percent: number): string;
  formatCount(count: number): string;
  formatMonth(monthKey: string): string;
}

/** Replaces each figure's tag with the figure as the reader's locale writes it. */
export function renderInsightText(text: string, formatters: FigureFormatters): string {
  return text.replace(FIGURE_TAG_PATTERN, (_tag, kind: string, currency: string, value: string) => {
    if (kind === 'amount') return formatters.formatAmount(Number(value), currency);
    if (kind === 'percent') return formatters.formatPercent(Number(value));
    if (kind === 'count') return formatters.formatCount(Number(value));
    return formatters.formatMonth(value);
  });
}
