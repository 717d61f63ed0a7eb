import { deviceLocation } from '@/services/deviceLocation/deviceLocation';
import type { Services } from '@/services/services';
import { watchWifi } from '@/services/video/watchWifi';

import { DEV_SUPPORT_EMAIL } from '../supportEmail';
import { codeScannerStandIn } from './codeScannerStandIn';
import { fetchLocalitiesAsset } from './fetchLocalitiesAsset';
import { StandInMapView } from './map/StandInMapView';
import { DateTimePickerStandIn } from './DateTimePickerStandIn';
import { filesStandIn } from './filesStandIn';
import { createMemoryMediaStore } from './memoryMediaStore';
import { pdfPrinterStandIn } from './pdfPrinterStandIn';
import { photoPickerStandIn } from './photoPickerStandIn';
import { sharingStandIn } from './sharingStandIn';
import { VerticalPagerStandIn } from './VerticalPagerStandIn';
import { videoPickerStandIn, VideoPlayerStandIn } from './videoStandIns';

type StandInServices = Omit<Services, 'backend' | 'googleSignIn'>;

/** Replaces what runs only on a phone, for the browser preview and the acceptance tests. */
export function createStandInServices(): StandInServices {
  return {
    supportEmail: DEV_SUPPORT_EMAIL,
    deviceLocation,
    MapView: StandInMapView,
    readLocalities: fetchLocalitiesAsset,
    sharing: sharingStandIn,
    DateTimePicker: DateTimePickerStandIn,
    codeScanner: codeScannerStandIn,
    files: filesStandIn,
    pdfPrinter: pdfPrinterStandIn,
    photoPicker: photoPickerStandIn,
    VerticalPager: VerticalPagerStandIn,
    VideoPlayer: VideoPlayerStandIn,
    videoPicker: videoPickerStandIn,
    setVideoAudioMode: () => Promise.resolve(),
    watchWifi,
    mediaStore: createMemoryMediaStore(),
  };
}
