import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './types';

export const deviceSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareViewImage(viewRef, dialogTitle) {
    const path = await captureRef(viewRef, { format: 'png' });
    // The capture is a file URL on Android and a bare path on iOS.
    const url = path.startsWith('/') ? `file://${path}` : path;
    await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png', dialogTitle });
  },
};
