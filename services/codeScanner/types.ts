import type { ComponentType } from 'react';

export interface ViewfinderProps {
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (text: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface CodeScanner {
  /** Resolves with whether the app may use the camera, and asks the user if it still can. */
  requestPermission(): Promise<boolean>;
  /** The camera's picture, which fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
