import { cameraCodeScanner } from './codeScanner/cameraCodeScanner';
import { deviceLocation } from './deviceLocation/deviceLocation';
import { readLocalitiesAsset } from './localities/readLocalitiesAsset';
import { NativeMapView } from './map/NativeMapView';
import { DateTimePicker } from './dateTimePicker/DateTimePicker';
import { files } from './files/files';
import { NativeVerticalPager } from './pager/NativeVerticalPager';
import { pdfPrinter } from './pdf/pdfPrinter';
import { photoPicker } from './photoPicker/photoPicker';
import type { DeviceServices } from './services';
import { deviceSharing } from './sharing/deviceSharing';
import { NativeVideoPlayer } from './video/NativeVideoPlayer';
import { setVideoAudioMode } from './video/setVideoAudioMode';
import { videoPicker } from './video/videoPicker';
import { watchWifi } from './video/watchWifi';

export const deviceServices: DeviceServices = {
  deviceLocation,
  MapView: NativeMapView,
  readLocalities: readLocalitiesAsset,
  DateTimePicker,
  codeScanner: cameraCodeScanner,
  files,
  pdfPrinter,
  photoPicker,
  sharing: deviceSharing,
  VerticalPager: NativeVerticalPager,
  VideoPlayer: NativeVideoPlayer,
  videoPicker,
  setVideoAudioMode,
  watchWifi,
};
