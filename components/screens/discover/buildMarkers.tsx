import { ClusterMarker, StoreMarker, UserMarker } from '@/components/location/MapMarkers';
import type { Cluster } from '@/domain/geo/clusters';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Store } from '@/domain/stores/store';
import { i18n } from '@/locales/i18n';
import type { MapMarker } from '@/services/map/types';

const Z_INDEXES = { store: 1, cluster: 2, user: 3, selected: 4 };

export function buildUserMarker(position: Coordinates): MapMarker {
  return {
    key: 'user',
    position,
    label: i18n.t('location.currentLocation'),
    content: <UserMarker />,
    zIndex: Z_INDEXES.user,
  };
}

export function buildSelectedMarker(store: Store): MapMarker {
  return {
    key: `selected/${store.id}/${store.category}`,
    position: store,
    label: store.name,
    content: <StoreMarker category={store.category} isSelected />,
    zIndex: Z_INDEXES.selected,
  };
}

export function buildClusterMarker(
  { position, items }: Cluster<Store>,
  onPress: () => void,
): MapMarker {
  const [store] = items;
  if (items.length === 1) {
    return {
      key: `store/${store.id}/${store.category}`,
      position,
      label: store.name,
      content: <StoreMarker category={store.category} />,
      zIndex: Z_INDEXES.store,
      onPress,
    };
  }
  return {
    key: `cluster/${store.id}/${items.length}`,
    position,
    label: i18n.t('discover.cluster', { count: items.length }),
    content: <ClusterMarker count={items.length} />,
    zIndex: Z_INDEXES.cluster,
    onPress,
  };
}
