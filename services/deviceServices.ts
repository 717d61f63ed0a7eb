import type { DeviceServices } from './services';
import { deviceSharing } from './sharing/deviceSharing';

export const deviceServices: DeviceServices = {
  sharing: deviceSharing,
};
