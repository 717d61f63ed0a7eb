import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The system's share sheet. A dismissed sheet is not a failure. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  /** Renders the mounted view into an image file, and shares that. */
  shareViewImage(viewRef: RefObject<View | null>, dialogTitle: string): Promise<void>;
}
