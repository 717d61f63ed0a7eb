import { renderInsightText } from '@/domain/insights/insightText';
import type { Observation } from '@/domain/insights/observations';

import { formatMoney, formatNumber } from './format';
import { formatMonthKey, formatPercent } from './formatBills';
import { i18n } from './i18n';

/** A period is at most 12 months, so a month's name is unambiguous. */
function formatMonth(monthKey: string): string {
  return formatMonthKey(monthKey, { month: 'long' });
}

export function formatInsightText(text: string): string {
  return renderInsightText(text, {
    formatAmount: formatMoney,
    formatCount: formatNumber,
    formatPercent,
    formatMonth,
  });
}

export function formatObservation(observation: Observation): string {
  switch (observation.kind) {
    case 'topCategory':
      return i18n.t('bills.insights.topCategory', {
        category: i18n.t(`categories.${observation.category}`),
        share: formatPercent(observation.sharePercent),
      });
    case 'highestMonth':
      return i18n.t('bills.insights.highestMonth', {
        month: formatMonth(observation.monthKey),
        amount: formatMoney(observation.amount, observation.currency),
      });
    case 'topStore':
      return i18n.t('bills.insights.topStore', {
        storeName: observation.storeName,
        amount: formatMoney(observation.amount, observation.currency),
      });
  }
}
