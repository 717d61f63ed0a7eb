import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { type Coordinates, isInCircle } from '@/domain/geo/coordinates';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import type { MapStoresState } from '@/hooks/discover/useMapStores';
import { useNearestLocality } from '@/hooks/location/useLocalities';
import { useSaveLocation } from '@/hooks/location/useSaveLocation';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { formatDistance } from '@/locales/format';

const NOTICE_CLASSES = 'border border-border bg-surface';

/** Offers to make a point beyond the radius the user's location. */
function OutsideAreaNotice({ point }: { point: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { radiusKm } = useSearchArea();
  const label = useNearestLocality(point)?.name ?? null;
  const { saveLocation } = useSaveLocation();
  return (
    <Notice
      icon={MapPinned}
      tone="accent"
      message={t('discover.mapOutside', { radius: formatDistance(radiusKm) })}
      action={{
        label: t('discover.searchHere'),
        onPress: () => saveLocation({ mode: 'manual', point, label, radiusKm }),
      }}
    />
  );
}

interface MapStatusProps {
  query: MapStoresState['query'];
  center: Coordinates;
  hasMarkers: boolean;
  /** "Open now" is selected, and cannot filter the counts that the map shows. */
  countsClosedStores: boolean;
}

/** Says why the map differs from what the user may expect. */
export function MapStatus({
  query,
  center,
  hasMarkers,
  countsClosedStores,
}: MapStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const area = useSearchArea();

  if (!useIsOnline()) return null;
  if (!isInCircle(center, area)) return <OutsideAreaNotice point={center} />;
  if (query.isError && !query.isFetching) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    return <Notice icon={CloudOff} message={t('discover.mapFailed')} action={action} />;
  }

  const noticeProps = { tone: 'muted', icon: MapPinned, className: NOTICE_CLASSES } as const;
  if (query.isPending || query.isFetching)
    return <Notice {...noticeProps} message={t('discover.mapLoading')} />;
  if (countsClosedStores) {
    return <Notice {...noticeProps} icon={ZoomIn} message={t('discover.mapCountsClosed')} />;
  }
  return hasMarkers ? null : <Notice {...noticeProps} message={t('discover.mapEmpty')} />;
}
