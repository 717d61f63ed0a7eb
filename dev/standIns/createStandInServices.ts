import { deviceLocation } from '@/services/deviceLocation/deviceLocation';
import type { Services } from '@/services/services';

import { codeScannerStandIn } from './codeScannerStandIn';
import { fetchLocalitiesAsset } from './fetchLocalitiesAsset';
import { StandInMapView } from './map/StandInMapView';
import { DateTimePickerStandIn } from './DateTimePickerStandIn';
import { filesStandIn } from './filesStandIn';
import { createMemoryMediaStore } from './memoryMediaStore';
import { pdfPrinterStandIn } from './pdfPrinterStandIn';
import { photoPickerStandIn } from './photoPickerStandIn';
import { sharingStandIn } from './sharingStandIn';

type StandInServices = Omit<Services, 'backend' | 'googleSignIn'>;

/** Replaces what runs only on a phone, for the browser preview and the acceptance tests. */
export function createStandInServices(): StandInServices {
  return {
    deviceLocation,
    MapView: StandInMapView,
    readLocalities: fetchLocalitiesAsset,
    sharing: sharingStandIn,
    DateTimePicker: DateTimePickerStandIn,
    codeScanner: codeScannerStandIn,
    files: filesStandIn,
    pdfPrinter: pdfPrinterStandIn,
    photoPicker: photoPickerStandIn,
    mediaStore: createMemoryMediaStore(),
  };
}
