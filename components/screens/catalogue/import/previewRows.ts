import type { CsvProduct } from '@/domain/products/csv/convertRows';
import type { ImportPlan, ProductUpdate } from '@/domain/products/csv/planImport';
import { getReasonMessage } from '@/locales/errorMessages';
import { joinDetails } from '@/locales/format';
import { i18n } from '@/locales/i18n';

import { formatOwnPrice } from '../formatOwnPrice';

export const PREVIEW_GROUPS = ['additions', 'updates', 'skippedRows'] as const;
export type PreviewGroup = (typeof PREVIEW_GROUPS)[number];

export interface PreviewRow {
  rowNumber: number;
  title: string;
  detail: string;
}

function describeAddition(row: CsvProduct, currency: string): PreviewRow {
  const detail = joinDetails(
    formatOwnPrice(row.price, currency),
    i18n.t(`availability.${row.availability ?? 'in_stock'}`),
    row.isDescriptionShortened && i18n.t('catalogue.import.descriptionShortened'),
  );
  return { rowNumber: row.rowNumber, title: row.title, detail };
}

function describeUpdate({ row, product, changes }: ProductUpdate, currency: string): PreviewRow {
  const { title, price, availability, description } = changes;
  const descriptionKey = description === '' ? 'descriptionRemoved' : 'descriptionChanged';
  const detail = joinDetails(
    title !== undefined && i18n.t('catalogue.import.renamed', { title: product.title }),
    price !== undefined &&
      `${formatOwnPrice(product.price, product.currency)} → ${formatOwnPrice(price, currency)}`,
    availability && i18n.t(`availability.${availability}`),
    description !== undefined && i18n.t(`catalogue.import.${descriptionKey}`),
    row.isDescriptionShortened && i18n.t('catalogue.import.descriptionShortened'),
  );
  return { rowNumber: row.rowNumber, title: row.title, detail };
}

/** Formats one entry of an import plan. It runs for visible rows only, since formatting money is slow. */
export function describeEntry(
  entry: ImportPlan[PreviewGroup][number],
  currency: string,
): PreviewRow {
  if ('changes' in entry) return describeUpdate(entry, currency);
  if (!('reason' in entry)) return describeAddition(entry, currency);
  const { rowNumber, title, reason, value } = entry;
  return {
    rowNumber,
    title: title || i18n.t('catalogue.import.noName'),
    detail: joinDetails(value && `“${value}”`, getReasonMessage(reason)),
  };
}
