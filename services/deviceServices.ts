import type { DeviceServices } from './services';

export const deviceServices: DeviceServices = {};
