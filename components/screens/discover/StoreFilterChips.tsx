import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryChips } from '@/components/ui/CategoryChips';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { StoreFilters } from '@/domain/stores/storeFilters';

interface StoreFilterChipsProps {
  filters: StoreFilters;
  onChange: (filters: StoreFilters) => void;
}

export function StoreFilterChips({ filters, onChange }: StoreFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pb-1">
      <ChipRow>
        <Chip
          label={t('discover.openNow')}
          icon={Clock}
          isSelected={filters.isOpenNow}
          onPress={() => onChange({ ...filters, isOpenNow: !filters.isOpenNow })}
        />
        <View className="h-6 w-px bg-border" />
        <Chip
          label={t('common.all')}
          isSelected={filters.category === null}
          onPress={() => onChange({ ...filters, category: null })}
        />
        <CategoryChips
          selected={filters.category}
          onSelect={(category) =>
            onChange({ ...filters, category: category === filters.category ? null : category })
          }
        />
      </ChipRow>
    </View>
  );
}
