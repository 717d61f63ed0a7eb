import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CategoryChips } from '@/components/ui/CategoryChips';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { SORT_ORDERS } from '@/domain/search/resultGroups';
import { NO_FILTERS } from '@/domain/search/searchFilters';
import { useFilterForm } from '@/hooks/search/useFilterForm';
import type { Search } from '@/hooks/search/useSearch';

interface FilterSheetProps {
  search: Search;
  onClose: () => void;
}

export function FilterSheet({ search, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, handleSubmit } = useFilterForm({
    ...search.filters,
    sortOrder: search.sortOrder,
  });
  const [sortOrder, category, isInStock, isOpenNow] = useWatch({
    control,
    name: ['sortOrder', 'category', 'isInStock', 'isOpenNow'],
  });

  const submitFilters = handleSubmit(({ sortOrder: chosenSortOrder, ...filters }) => {
    search.applyFilters(filters, chosenSortOrder);
    onClose();
  });

  function clearFilters(): void {
    search.applyFilters(NO_FILTERS, 'relevance');
    onClose();
  }

  return (
    <Sheet title={t('search.filterTitle')} onClose={onClose}>
      <Field label={t('search.sortBy')}>
        <SegmentedControl
          options={SORT_ORDERS.map((value) => ({ value, label: t(`search.sortOrders.${value}`) }))}
          value={sortOrder}
          onChange={(value) => setValue('sortOrder', value)}
        />
      </Field>
      <Field label={t('search.category')}>
        <ChipGroup>
          <Chip
            label={t('common.all')}
            isSelected={category === null}
            onPress={() => setValue('category', null)}
          />
          <CategoryChips selected={category} onSelect={(value) => setValue('category', value)} />
        </ChipGroup>
      </Field>
      <TextField
        control={control}
        name="priceMax"
        label={t('search.priceMax')}
        placeholder={t('search.anyPrice')}
        inputMode="decimal"
      />
      <ListGroup>
        <SwitchRow
          label={t('search.inStock')}
          value={isInStock}
          onChange={(value) => setValue('isInStock', value)}
        />
        <SwitchRow
          label={t('search.openNow')}
          value={isOpenNow}
          onChange={(value) => setValue('isOpenNow', value)}
        />
      </ListGroup>
      <View className="flex-row gap-2.5">
        <Button label={t('search.clearFilters')} variant="secondary" onPress={clearFilters} />
        <Button label={t('search.showResults')} onPress={submitFilters} className="flex-1" />
      </View>
    </Sheet>
  );
}
