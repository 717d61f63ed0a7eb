/** Trades whose provider and service are not related by the suffixes -er and -ing. */
const IRREGULAR_TRADES = [
  ['barber', 'haircut', 'hairdresser'],
  ['carpenter', 'carpentry'],
  ['dentist', 'dental'],
  ['electrician', 'electrical'],
  ['lawyer', 'legal'],
  ['photographer', 'photography'],
  ['tutor', 'tuition'],
];

/** Returns the provider's name for a service and the reverse: `plumbing` gives `plumber`. */
export function getServiceSynonyms(word: string): string[] {
  const singular = word.replace(/s$/, '');
  const trade = IRREGULAR_TRADES.find((names) => names.includes(singular));
  if (trade) return trade.filter((name) => name !== singular);
  if (/^[a-z]{3,}ing$/.test(singular)) return [singular.replace(/ing$/, 'er')];
  if (/^[a-z]{3,}er$/.test(singular)) return [singular.replace(/er$/, 'ing')];
  return [];
}
