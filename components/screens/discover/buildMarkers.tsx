import { ClusterMarker, StoreMarker, UserMarker } from '@/components/location/MapMarkers';
import type { Cluster } from '@/domain/geo/clusters';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Store } from '@/domain/stores/store';
import { i18n } from '@/locales/i18n';
import type { MapMarker } from '@/services/map/types';

const Z_INDEXES = { user: 1, unselected: 2, selected: 3 };

export function buildUserMarker(position: Coordinates): MapMarker {
  return {
    key: 'user',
    position,
    label: i18n.t('location.currentLocation'),
    content: <UserMarker />,
    zIndex: Z_INDEXES.user,
  };
}

export function buildClusterMarker(
  { position, items }: Cluster<Store>,
  selectedIds: string[],
  onPress: () => void,
): MapMarker {
  const [{ id, name, category }] = items;
  const count = items.length;
  const isSelected = items.some((store) => selectedIds.includes(store.id));
  return {
    key: [id, category, count, isSelected].join('/'),
    position,
    label: count === 1 ? name : i18n.t('discover.cluster', { count }),
    content:
      count === 1 ? (
        <StoreMarker category={category} isSelected={isSelected} />
      ) : (
        <ClusterMarker count={count} isSelected={isSelected} />
      ),
    zIndex: isSelected ? Z_INDEXES.selected : Z_INDEXES.unselected,
    onPress,
  };
}
