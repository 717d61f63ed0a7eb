import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Locality } from '@/domain/localities/locality';
import { LOCALITY_QUERY_MAX_LENGTH, searchLocalities } from '@/domain/localities/searchLocalities';
import { useLocateDevice } from '@/hooks/location/useDevicePosition';
import { useLocalities, useNearestLocality } from '@/hooks/location/useLocalities';
import { type Pin, usePin } from '@/hooks/location/usePin';

import { LocalityResults } from './LocalityResults';
import { LocationErrorNotice } from './LocationErrorNotice';
import { PinMap } from './PinMap';

const STREET_VIEW_RADIUS_KM = 0.4;
const AREA_VIEW_MARGIN = 1.15;

export interface PickedPin extends Pin {
  label: string | null;
}

interface PinPickerProps {
  initialPoint: Coordinates;
  /** Names `initialPoint` until the pin moves, in place of the nearest locality. */
  initialLabel?: string | null;
  isInitiallyAtDevice?: boolean;
  /** Outlines this radius around the pin. Without it, the map shows street level. */
  radiusKm?: number;
  /** Why locating the device failed before the picker opened. */
  initialError?: Error | null;
  onConfirm: (pin: PickedPin) => void;
  isConfirming?: boolean;
  isConfirmDisabled?: boolean;
  /** Controls above the confirm button. */
  children?: ReactNode;
}

/** The body of a screen that picks a point: by moving the map, by name or from the device. */
export function PinPicker({
  initialPoint,
  initialLabel,
  isInitiallyAtDevice = false,
  radiusKm,
  initialError = null,
  onConfirm,
  isConfirming,
  isConfirmDisabled,
  children,
}: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const localities = useLocalities().data ?? [];
  const locateDevice = useLocateDevice();
  const { pin, camera, jumpTo, panTo, handleViewportChange } = usePin(
    { point: initialPoint, isDevicePosition: isInitiallyAtDevice },
    radiusKm === undefined ? STREET_VIEW_RADIUS_KM : radiusKm * AREA_VIEW_MARGIN,
  );
  const locality = useNearestLocality(pin.point);
  const label = (pin.point === initialPoint ? initialLabel : null) ?? locality?.name ?? null;
  const locateError = locateDevice.isIdle ? initialError : locateDevice.error;
  const isSearching = searchText.trim() !== '';
  useAnnouncement(label ?? undefined);

  function selectLocality(selected: Locality | undefined): void {
    if (!selected) return;
    Keyboard.dismiss();
    setSearchText('');
    jumpTo(selected);
  }

  return (
    <>
      <SearchField
        label={t('location.searchLabel')}
        value={searchText}
        onChangeText={setSearchText}
        onSubmitEditing={() => selectLocality(searchLocalities(localities, searchText)[0])}
        maxLength={LOCALITY_QUERY_MAX_LENGTH}
        className="mx-4 mb-3"
      />
      <View className="flex-1">
        {/* If the view could be flattened, toggling aria-hidden would detach the native map. */}
        <View collapsable={false} aria-hidden={isSearching} className="flex-1">
          <PinMap
            camera={camera}
            onViewportChange={handleViewportChange}
            onPress={panTo}
            outlinedArea={radiusKm === undefined ? undefined : { center: pin.point, radiusKm }}
          >
            <View className="absolute inset-x-4 top-3">
              {locateError && <LocationErrorNotice error={locateError} />}
            </View>
            <Button
              label={t('location.locateMe')}
              icon={LocateFixed}
              variant="secondary"
              isCompact
              isLoading={locateDevice.isPending}
              onPress={() =>
                locateDevice.mutate(undefined, { onSuccess: (point) => jumpTo(point, true) })
              }
              className="absolute bottom-7 right-4 rounded-full"
            />
          </PinMap>
          <ScreenFooter>
            <View>
              <Text variant="heading" numberOfLines={1}>
                {label ?? t('location.pinnedLocation')}
              </Text>
              <Text variant="caption" tone="muted">
                {pin.isDevicePosition ? t('location.devicePositionHint') : t('location.pinHint')}
              </Text>
            </View>
            {children}
            <Button
              label={t('location.confirm')}
              onPress={() => onConfirm({ ...pin, label })}
              isLoading={isConfirming}
              isDisabled={isConfirmDisabled}
            />
          </ScreenFooter>
        </View>
        {isSearching && (
          <View className="absolute inset-0 bg-background">
            <LocalityResults text={searchText} onSelect={selectLocality} />
          </View>
        )}
      </View>
    </>
  );
}
