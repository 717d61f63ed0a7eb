import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryChips } from '@/components/ui/CategoryChips';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { type BillFilter, getStoreNames, type SpendingSummary } from '@/domain/bills/summaries';

interface BillFilterChipProps {
  filter: BillFilter | null;
  summaries: SpendingSummary[];
  onChange: (filter: BillFilter | null) => void;
}

/** Opens the choice of a category or store, and then shows that choice until it is removed. */
export function BillFilterChip({ filter, summaries, onChange }: BillFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const storeNames = getStoreNames(summaries);

  function selectFilter(selectedFilter: BillFilter): void {
    setIsOpen(false);
    onChange(selectedFilter);
  }

  if (filter) {
    const name =
      filter.field === 'category'
        ? t(`categories.${filter.value}`)
        : (storeNames.get(filter.value) ?? t('bills.filter.store'));
    return (
      <View className="shrink">
        <Chip
          label={name}
          accessibilityLabel={t('bills.filter.remove', { name })}
          isSelected
          trailingIcon={X}
          onPress={() => onChange(null)}
        />
      </View>
    );
  }

  const stores = [...storeNames].sort(([, first], [, second]) => first.localeCompare(second));
  return (
    <>
      <Chip label={t('bills.filter.open')} icon={ListFilter} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('bills.filter.title')} onClose={() => setIsOpen(false)}>
          <Field label={t('bills.filter.category')}>
            <ChipGroup>
              <CategoryChips
                selected={null}
                onSelect={(value) => selectFilter({ field: 'category', value })}
              />
            </ChipGroup>
          </Field>
          {stores.length > 0 && (
            <Field label={t('bills.filter.store')}>
              <ChipGroup>
                {stores.map(([value, name]) => (
                  <Chip
                    key={value}
                    label={name}
                    onPress={() => selectFilter({ field: 'storeKey', value })}
                  />
                ))}
              </ChipGroup>
            </Field>
          )}
        </Sheet>
      )}
    </>
  );
}
