import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GridRow } from '@/components/listings/GridRow';
import { OfferCard } from '@/components/listings/OfferCard';
import { ProductCard } from '@/components/listings/ProductCard';
import { StoreCard } from '@/components/stores/StoreCard';
import { splitIntoChunks } from '@/domain/collections/chunk';
import type { ResultEntry } from '@/domain/search/resultGroups';
import type { ResultType } from '@/domain/search/searchQuery';
import { formatDistance, joinDetails } from '@/locales/format';

const COLUMN_COUNTS: Record<ResultType, number> = { product: 2, store: 1, offer: 1 };

export interface Row {
  id: string;
  type: ResultType;
  entries: ResultEntry[];
}

export function splitIntoRows(type: ResultType, entries: ResultEntry[]): Row[] {
  return splitIntoChunks(entries, COLUMN_COUNTS[type]).map((rowEntries) => ({
    id: rowEntries.map(({ id }) => id).join(),
    type,
    entries: rowEntries,
  }));
}

interface ResultCardProps {
  type: ResultType;
  entry: ResultEntry;
  now: number;
}

function ResultCard({ type, entry: { hit, productCount }, now }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  if (type === 'store' || hit.type === 'store') {
    const detail = t('search.matchingProducts', { count: productCount });
    return <StoreCard store={hit} detail={productCount > 0 ? detail : undefined} />;
  }
  if (hit.type === 'offer')
    return <OfferCard listing={hit} now={now} distanceKm={hit.distanceKm} />;
  // The distance comes first, so that a long store name cannot push it out of the line.
  const detail = joinDetails(formatDistance(hit.distanceKm), hit.storeName);
  return <ProductCard listing={hit} detail={detail} />;
}

export function ResultRow({ row, now }: { row: Row; now: number }): ReactElement {
  const { type, entries } = row;
  const cells = entries.map((entry) => (
    <ResultCard key={entry.id} type={type} entry={entry} now={now} />
  ));
  return <GridRow columnCount={COLUMN_COUNTS[type]} cells={cells} />;
}
