import type { Backend } from './backend/types';
import type { GoogleSignIn } from './googleSignIn/types';
import type { MediaStore } from './media/types';
import type { Sharing } from './sharing/types';

/** Parts whose libraries run only on a phone. */
export interface DeviceServices {
  sharing: Sharing;
}

/** What an entry point supplies to the app. */
export interface Services extends DeviceServices {
  backend: Backend;
  googleSignIn: GoogleSignIn;
  mediaStore: MediaStore;
}
