import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { BadgedStoreCard } from '@/components/listings/BadgedStoreCard';
import { PAGE_MARGIN } from '@/constants/theme';
import { getWalkMinutes } from '@/domain/geo/walking';
import type { Store } from '@/domain/stores/store';
import { useDistanceKm } from '@/hooks/location/useDistanceKm';

const CARD_GAP = 8;
const NEXT_CARD_VISIBLE_WIDTH = 24;

function MapStoreCard({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const walkMinutes = getWalkMinutes(useDistanceKm(store));
  const detail = walkMinutes === null ? undefined : t('discover.walkTime', { count: walkMinutes });
  return <BadgedStoreCard store={store} detail={detail} />;
}

/** The selected store's card, or a row of cards for stores that share one position. */
export function SelectedStores({ stores }: { stores: Store[] }): ReactElement {
  const fullWidth = useWindowDimensions().width - PAGE_MARGIN * 2;
  const width = stores.length > 1 ? fullWidth - NEXT_CARD_VISIBLE_WIDTH : fullWidth;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + CARD_GAP}
      decelerationRate="fast"
      contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN }}
    >
      {stores.map((store) => (
        <View key={store.id} style={{ width }}>
          <MapStoreCard store={store} />
        </View>
      ))}
    </ScrollView>
  );
}
