import { ClusterMarker, StoreMarker, UserMarker } from '@/components/location/MapMarkers';
import type { Cluster } from '@/domain/geo/clusters';
import type { Coordinates } from '@/domain/geo/coordinates';
import { CELL_COUNT_LIMIT, type CountedCell } from '@/domain/geo/mapContent';
import type { Store } from '@/domain/stores/store';
import { i18n } from '@/locales/i18n';
import type { MapMarker } from '@/services/map/types';

const Z_INDEXES = { user: 1, unselected: 2, selected: 3 };

export type StoreCluster = Cluster<Store | CountedCell>;

export function listClusterStores({ items }: StoreCluster): Store[] {
  return items.filter((item) => 'id' in item);
}

function formatCount(count: number): string {
  return count < CELL_COUNT_LIMIT ? String(count) : `${CELL_COUNT_LIMIT - 1}+`;
}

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
  cluster: StoreCluster,
  selectedIds: string[],
  onPress: () => void,
): MapMarker {
  const { position, items } = cluster;
  const isSelected = listClusterStores(cluster).some(({ id }) => selectedIds.includes(id));
  const marker = {
    position,
    zIndex: isSelected ? Z_INDEXES.selected : Z_INDEXES.unselected,
    onPress,
  };

  const [firstItem] = items;
  if (items.length === 1 && 'id' in firstItem) {
    const { id, name, category } = firstItem;
    return {
      ...marker,
      key: [id, category, isSelected].join('/'),
      label: name,
      content: <StoreMarker category={category} isSelected={isSelected} />,
    };
  }
  const count = items.reduce((sum, item) => sum + ('count' in item ? item.count : 1), 0);
  const countText = formatCount(count);
  return {
    ...marker,
    key: [position.lat, position.lng, countText, isSelected].join('/'),
    label: i18n.t('discover.cluster', { count, value: countText }),
    content: <ClusterMarker countText={countText} isSelected={isSelected} />,
  };
}
