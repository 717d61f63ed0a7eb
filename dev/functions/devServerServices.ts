import type { ServerServices } from '@/functions/src/serverServices';

export const devServerServices: ServerServices = {
  objectStorage: null,
  languageModel: null,
};
