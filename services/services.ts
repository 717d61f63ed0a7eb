import type { ComponentType } from 'react';

import type { Backend } from './backend/types';
import type { CodeScanner } from './codeScanner/types';
import type { DeviceLocation } from './deviceLocation/types';
import type { DateTimePickerProps } from './dateTimePicker/types';
import type { Files } from './files/types';
import type { GoogleSignIn } from './googleSignIn/types';
import type { MapViewProps } from './map/types';
import type { MediaStore } from './media/types';
import type { VerticalPagerProps } from './pager/types';
import type { PdfPrinter } from './pdf/types';
import type { PhotoPicker } from './photoPicker/types';
import type { Sharing } from './sharing/types';
import type { VideoPicker, VideoPlayerProps, WifiWatcher } from './video/types';

/** Parts whose libraries run only on a phone. */
export interface DeviceServices {
  deviceLocation: DeviceLocation;
  MapView: ComponentType<MapViewProps>;
  /** Resolves to the text of the bundled locality list. */
  readLocalities: () => Promise<string>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  codeScanner: CodeScanner;
  files: Files;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  VerticalPager: ComponentType<VerticalPagerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  videoPicker: VideoPicker;
  setVideoAudioMode: () => Promise<void>;
  watchWifi: WifiWatcher;
}

/** What an entry point supplies to the app. */
export interface Services extends DeviceServices {
  backend: Backend;
  googleSignIn: GoogleSignIn;
  mediaStore: MediaStore;
  supportEmail: string;
}
