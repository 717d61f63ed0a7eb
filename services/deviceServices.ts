import { deviceLocation } from './deviceLocation/deviceLocation';
import { readLocalitiesAsset } from './localities/readLocalitiesAsset';
import { NativeMapView } from './map/NativeMapView';
import type { DeviceServices } from './services';
import { deviceSharing } from './sharing/deviceSharing';

export const deviceServices: DeviceServices = {
  deviceLocation,
  MapView: NativeMapView,
  readLocalities: readLocalitiesAsset,
  sharing: deviceSharing,
};
