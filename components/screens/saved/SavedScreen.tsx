import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverButton } from '@/components/listings/DiscoverButton';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LISTING_TYPES, type ListingType } from '@/domain/listings/listing';
import { useSavedItems } from '@/hooks/reactions/useSavedItems';

import { SavedRow } from './SavedRow';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState<ListingType | null>(null);
  const { query, items, now } = useSavedItems(selectedType);

  return (
    <Screen dataUpdatedAt={query.dataUpdatedAt}>
      <ScreenHeader title={t('listings.saved.title')} />
      <ChipRow>
        {[null, ...LISTING_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            label={type ? t(`listings.saved.filters.${type}`) : t('common.all')}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={selectedType}
        query={query}
        items={items}
        renderItem={(item) => <SavedRow item={item} now={now} />}
        contentContainerStyle={{ paddingTop: 8 }}
        empty={
          <EmptyState
            icon={Bookmark}
            title={
              selectedType
                ? t(`listings.saved.emptyTitles.${selectedType}`)
                : t('listings.saved.emptyTitle')
            }
            message={t('listings.saved.emptyMessage')}
          >
            <DiscoverButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
