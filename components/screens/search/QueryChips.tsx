import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { Search } from '@/hooks/search/useSearch';
import { formatMoney, formatNumber } from '@/locales/format';

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      label={label}
      accessibilityLabel={t('search.removeChip', { label })}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

/** A search names no currency, so the amount takes that of a product it found. */
function formatCeiling(priceMax: number, { resultQuery }: Search): string {
  const product = resultQuery.data?.hits.find((hit) => hit.type === 'product');
  return product ? formatMoney(priceMax, product.currency) : formatNumber(priceMax);
}

interface QueryChipsProps {
  search: Search;
  onOpenFilters: () => void;
  onClear: () => void;
}

/** The interpreted query and the filters. Pressing a chip removes its part. */
export function QueryChips({ search, onOpenFilters, onClear }: QueryChipsProps): ReactElement {
  const { t } = useTranslation();
  const { query, filters, sortOrder, applyFilters, overrideQuery } = search;

  return (
    <ChipRow>
      <IconButton label={t('search.filters')} icon={SlidersHorizontal} onPress={onOpenFilters} />
      {search.refinementStatus === 'offered' && (
        <Chip
          label={t('search.showRefined')}
          icon={Sparkles}
          isSelected
          onPress={search.applyRefinement}
        />
      )}
      {query.keywords.length > 0 && (
        <RemovableChip
          label={query.keywords.join(' ')}
          onRemove={search.hasModelKeywords ? search.restoreTypedKeywords : onClear}
        />
      )}
      {filters.priceMax !== null && (
        <RemovableChip
          label={t('search.priceChip', { price: formatCeiling(filters.priceMax, search) })}
          onRemove={() => applyFilters({ ...filters, priceMax: null })}
        />
      )}
      {filters.category !== null && (
        <RemovableChip
          label={t(`categories.${filters.category}`)}
          onRemove={() => applyFilters({ ...filters, category: null })}
        />
      )}
      {filters.isInStock && (
        <RemovableChip
          label={t('search.inStock')}
          onRemove={() => applyFilters({ ...filters, isInStock: false })}
        />
      )}
      {filters.isOpenNow && (
        <RemovableChip
          label={t('search.openNow')}
          onRemove={() => applyFilters({ ...filters, isOpenNow: false })}
        />
      )}
      {sortOrder !== 'relevance' && (
        <RemovableChip
          label={t(`search.sortChips.${sortOrder}`)}
          onRemove={() => applyFilters(filters, 'relevance')}
        />
      )}
      {query.category !== null && filters.category === null && (
        <RemovableChip
          label={t('search.hintChip', { label: t(`categories.${query.category}`) })}
          onRemove={() => overrideQuery({ category: null })}
        />
      )}
      {query.type !== null && (
        <RemovableChip
          label={t('search.hintChip', { label: t(`search.groups.${query.type}`) })}
          onRemove={() => overrideQuery({ type: null })}
        />
      )}
    </ChipRow>
  );
}
