import { insightFactsSchema } from '@/domain/insights/insightFacts';

/** Describes the main currency's largest category, month and store, in the tags of the prompt. */
export function respondWithInsight(input: unknown): { text: string } {
  const [facts] = insightFactsSchema.parse(input).currencies;
  const [category] = facts?.byCategory ?? [];
  const [store] = facts?.byStore ?? [];
  const [month] = [...(facts?.byMonth ?? [])].sort((first, second) => second.total - first.total);
  if (!facts || !category || !store || !month) throw new Error('input holds no spending totals');

  const sentences = [
    `{percent ${category.sharePercent}} went on ${category.category.replaceAll('_', ' ')}.`,
    `{month ${month.month}} was your highest month, at {amount ${facts.currency} ${month.total}}.`,
    `{store ${store.store}} is your top store.`,
  ];
  return { text: sentences.join(' ') };
}
