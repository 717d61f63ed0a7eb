import { coordinatesSchema } from '@/domain/geo/coordinates';

import { defineAccountValue } from './accountValues';

/** The last known position. It stays on the device, and lets the app start without a fix. */
export const devicePosition = defineAccountValue(
  'devicePosition',
  coordinatesSchema.nullable(),
  null,
);
