import type { Files } from '@/services/files/types';

/** A user who cancels the picker and the share sheet. */
export const filesStandIn: Files = {
  pickFile: async () => null,
  shareText: () => Promise.resolve(),
  shareFile: () => Promise.resolve(),
  removeExportFiles: () => Promise.resolve(),
};
