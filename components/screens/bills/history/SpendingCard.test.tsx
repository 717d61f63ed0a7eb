import '@/locales/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildSpendingReport } from '@/domain/bills/spendingReport';
import { buildSpendingSummary } from '@/tests/support/builders/bill';

import { SpendingCard } from './SpendingCard';

const SUMMARIES = [
  buildSpendingSummary('2026-02', [{ total: 100 }]),
  buildSpendingSummary('2026-03', [{ total: 250 }]),
];

function getChart() {
  return screen.getByRole('adjustable', { name: 'Spending by month' });
}

function adjustChart(actionName: 'increment' | 'decrement'): void {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
}

function pressBar(monthName: string): void {
  fireEvent.press(screen.getByText(monthName, { includeHiddenElements: true }));
}

beforeEach(() => {
  const report = buildSpendingReport(SUMMARIES, { months: 3, lastMonthKey: '2026-03' });
  render(<SpendingCard report={report} onChangePeriod={jest.fn()} />);
});

describe('the spending chart', () => {
  it('selects the latest month when a screen reader decrements it', () => {
    adjustChart('decrement');

    expect(getChart()).toHaveAccessibilityValue({ text: 'March 2026 · ₹250 · Food ₹250' });
  });

  it('selects the whole period when a screen reader increments past the latest month', () => {
    pressBar('Mar');

    adjustChart('increment');

    expect(getChart()).toHaveAccessibilityValue({ text: 'All months · ₹350 · Food ₹350' });
  });

  it('steps from the pressed bar to the previous month', () => {
    pressBar('Mar');

    fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

    expect(screen.getByText('Spent in Feb')).toBeOnTheScreen();
  });
});
