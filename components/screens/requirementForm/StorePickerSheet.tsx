import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CategoryChips } from '@/components/ui/CategoryChips';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryFallback } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Category } from '@/domain/stores/category';
import type { Store } from '@/domain/stores/store';
import { NO_STORE_FILTERS } from '@/domain/stores/storeFilters';
import { useNearbyStores } from '@/hooks/discover/useNearbyStores';
import { useProfile } from '@/hooks/users/useProfile';

import { StoreRow } from './StoreRow';

interface StorePickerSheetProps {
  initialCategory: Category | null;
  onSelect: (store: Store) => void;
  onClose: () => void;
}

/** The nearest stores other than the user's own. */
export function StorePickerSheet({
  initialCategory,
  onSelect,
  onClose,
}: StorePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { storeId, radiusKm } = useProfile();
  const [category, setCategory] = useState(initialCategory);
  const { query, stores } = useNearbyStores({ ...NO_STORE_FILTERS, category });
  const otherStores = stores?.filter(({ id }) => id !== storeId);

  return (
    <Sheet title={t('requirements.form.pickerTitle')} onClose={onClose}>
      <ChipGroup>
        <Chip
          label={t('common.all')}
          isSelected={category === null}
          onPress={() => setCategory(null)}
        />
        <CategoryChips selected={category} onSelect={setCategory} />
      </ChipGroup>
      {!otherStores && <QueryFallback query={query} skeleton={<CardListSkeleton />} />}
      {otherStores?.length === 0 && (
        <Text tone="muted">{t('requirements.form.pickerEmpty', { radiusKm })}</Text>
      )}
      {otherStores && otherStores.length > 0 && (
        <ListGroup>
          {otherStores.map((store) => (
            <Touchable key={store.id} label={store.name} onPress={() => onSelect(store)}>
              <StoreRow store={store}>
                <Icon icon={ChevronRight} size={18} tone="muted" />
              </StoreRow>
            </Touchable>
          ))}
        </ListGroup>
      )}
      {query.hasNextPage && (
        <Button
          label={t('requirements.form.pickerMore')}
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
