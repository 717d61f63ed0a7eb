import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useScopeScheme } from '@/components/ui/ThemeScope';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { clusterItems, getZoomTarget, MAX_MARKER_COUNT } from '@/domain/geo/clusters';
import type { Circle } from '@/domain/geo/coordinates';
import type { Viewport } from '@/domain/geo/viewport';
import type { StoreFilters } from '@/domain/stores/storeFilters';
import { useMapStores } from '@/hooks/discover/useMapStores';
import type { NearbyStores } from '@/hooks/discover/useNearbyStores';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useServices } from '@/hooks/useServices';

import {
  buildClusterMarker,
  buildUserMarker,
  listClusterStores,
  type StoreCluster,
} from './buildMarkers';
import { MapStatus } from './MapStatus';
import { SelectedStores } from './SelectedStores';
import { type DiscoverView, ViewToggle } from './ViewToggle';

/** One marker is the user's position. */
const MAX_CLUSTER_COUNT = MAX_MARKER_COUNT - 1;
const CAMERA_MARGIN = 1.1;
const MIN_CAMERA_RADIUS_KM = 0.2;
/** The toggle row and one card, at the default text size. */
const CONTROLS_HEIGHT = 152;

interface StoreMapViewProps {
  nearby: NearbyStores;
  filters: StoreFilters;
  onChangeView: (view: DiscoverView) => void;
}

export function StoreMapView({ nearby, filters, onChangeView }: StoreMapViewProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const scheme = useScopeScheme();
  const area = useSearchArea();
  const bottomInset = useBottomInset();

  // The map starts on what the list has loaded, which in a dense city is a few streets.
  const homeRadiusKm = Math.max(MIN_CAMERA_RADIUS_KM, nearby.searchedRadiusKm * CAMERA_MARGIN);
  const [camera, setCamera] = useState<Circle>({ center: area.center, radiusKm: homeRadiusKm });
  const [viewport, setViewport] = useState<Viewport>({
    center: area.center,
    widthKm: homeRadiusKm * 2,
    heightKm: homeRadiusKm * 3,
  });
  const [selectedIds, setSelectedIds] = useState(
    nearby.stores?.slice(0, 1).map(({ id }) => id) ?? [],
  );

  const { query, stores, cells } = useMapStores(viewport, filters, nearby.stores);
  const selectedStores = stores.filter(({ id }) => selectedIds.includes(id));
  const clusters = useMemo(
    () => clusterItems([...stores, ...cells], viewport, MAX_CLUSTER_COUNT),
    [stores, cells, viewport],
  );

  function openCluster(cluster: StoreCluster): void {
    const zoomTarget = getZoomTarget(cluster);
    if (zoomTarget) setCamera(zoomTarget);
    else setSelectedIds(listClusterStores(cluster).map(({ id }) => id));
  }

  return (
    <View className="mt-1 flex-1">
      <MapView
        label={t('location.mapLabel')}
        scheme={scheme}
        camera={camera}
        outlinedArea={area}
        bottomPadding={bottomInset + CONTROLS_HEIGHT}
        onViewportChange={setViewport}
        onPress={() => setSelectedIds([])}
        markers={[
          ...clusters.map((cluster) =>
            buildClusterMarker(cluster, selectedIds, () => openCluster(cluster)),
          ),
          buildUserMarker(area.center),
        ]}
      />
      <View pointerEvents="box-none" className="absolute inset-x-4 top-3">
        <MapStatus
          query={query}
          center={viewport.center}
          hasMarkers={clusters.length > 0}
          countsClosedStores={filters.isOpenNow && cells.length > 0}
        />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 gap-2.5"
        style={{ bottom: bottomInset }}
      >
        <View pointerEvents="box-none" className="flex-row items-center justify-between px-4">
          <ViewToggle value="map" onChange={onChangeView} />
          <IconButton
            label={t('discover.recenter')}
            icon={LocateFixed}
            variant="surface"
            onPress={() => setCamera({ center: area.center, radiusKm: homeRadiusKm })}
            className="border border-border"
          />
        </View>
        {selectedStores.length > 0 && <SelectedStores stores={selectedStores} />}
      </View>
    </View>
  );
}
