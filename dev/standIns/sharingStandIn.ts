import type { Sharing } from '@/services/sharing/types';
import { showToast } from '@/state/toast';

/** Shows in a toast what a phone would hand to its share sheet. */
export const sharingStandIn: Sharing = {
  shareText: async (message) => showToast(`Shared: ${message}`),
  shareViewImage: async (_viewRef, dialogTitle) => showToast(`Shared a picture: ${dialogTitle}`),
};
