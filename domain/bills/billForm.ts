import * as z from 'zod';

import { MAX_AMOUNT } from '@/domain/money/amount';
import { createAmountField } from '@/domain/money/amountField';
import { parseAmount } from '@/domain/money/parseAmount';
import type { RefusalValues } from '@/domain/refusal';
import type { RefusalReason } from '@/domain/refusalReasons';
import { findInvalidCharacter, isBillCode } from '@/domain/users/billCode';

import { type BillItem, billItemSchema, taxPercentSchema } from './bill';
import type { BillRequest } from './endpoints';
import { parseDecimal } from './parseDecimal';
import { calculateBillTotal, calculateTax } from './totals';

export const TAX_MODES = ['none', 'percent', 'amount'] as const;

/** The form's values, which are also what is kept on the device between restarts. */
export const billDraftSchema = z.object({
  idempotencyKey: z.string(),
  code: z.string(),
  items: z.array(billItemSchema),
  taxMode: z.enum(TAX_MODES),
  taxText: z.string(),
});
export type BillDraft = z.infer<typeof billDraftSchema>;

/** Starts the next bill. A tax rate carries over from `previousDraft`; an amount does not. */
export function buildEmptyDraft(
  idempotencyKey: string,
  previousDraft: BillDraft | null,
): BillDraft {
  const { taxMode = 'none', taxText = '' } =
    previousDraft?.taxMode === 'percent' ? previousDraft : {};
  return { idempotencyKey, code: '', items: [], taxMode, taxText };
}

type Tax = Pick<BillRequest, 'tax' | 'taxPercent'>;

export const NO_TAX: Tax = { tax: 0, taxPercent: null };

export function parseTax(
  { items, taxMode, taxText }: Pick<BillDraft, 'items' | 'taxMode' | 'taxText'>,
  locale: string,
): Tax | { reason: RefusalReason } {
  if (taxMode === 'none') return NO_TAX;
  if (taxMode === 'amount') {
    const result = parseAmount(taxText, locale);
    return 'reason' in result ? result : { tax: result.amount, taxPercent: null };
  }
  const taxPercent = taxPercentSchema.safeParse(
    parseDecimal(taxText.replace('%', ''), locale),
  ).data;
  if (taxPercent === undefined) return { reason: 'tax_percent_invalid' };
  return { tax: calculateTax(items, taxPercent), taxPercent };
}

/** Checks a draft and turns it into the request of `createBill`. */
export function createBillFormSchema(locale: string): z.ZodType<BillRequest, BillDraft> {
  return billDraftSchema.transform((draft, context) => {
    function addIssue(field: keyof BillDraft, reason: RefusalReason, values?: RefusalValues): void {
      context.addIssue({ code: 'custom', path: [field], params: { reason, values } });
    }

    const { idempotencyKey, code, items } = draft;
    const character = findInvalidCharacter(code);
    if (character) addIssue('code', 'bill_code_character', { character });
    else if (!isBillCode(code)) addIssue('code', 'bill_code_incomplete');
    if (items.length === 0) addIssue('items', 'bill_items_required');

    const tax = parseTax(draft, locale);
    if ('reason' in tax) {
      addIssue('taxText', tax.reason);
      return z.NEVER;
    }
    const total = calculateBillTotal(items, tax.tax);
    if (total > MAX_AMOUNT) addIssue('items', 'bill_total_too_large', { amount: MAX_AMOUNT });
    return { idempotencyKey, code, items, ...tax, total };
  });
}

type ItemFormValues = Record<keyof BillItem, string>;

export function createItemFormSchema(locale: string): z.ZodType<BillItem, ItemFormValues> {
  return z.object({
    name: billItemSchema.shape.name,
    qty: z
      .string()
      .transform((text) => parseDecimal(text, locale) ?? 0)
      .refine((qty) => qty > 0, { params: { reason: 'quantity_invalid' } })
      .pipe(billItemSchema.shape.qty),
    unitPrice: createAmountField(locale),
  });
}
