import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createBackend } from '@/services/backend/createBackend';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';

import { DevApplication } from './DevApplication';
import { connectToEmulators } from './emulatorBackend';
import { DEV_EMULATOR_PORTS, EMULATOR_FIREBASE_OPTIONS } from './emulators';
import { createLocalMediaStore } from './standIns/localMediaStore';
import { DEV_SUPPORT_EMAIL } from './supportEmail';
import { testLoginSignIn } from './testLoginPicker/testLoginSignIn';

/** The computer that runs Metro also runs the emulators and serves the seed's media. */
const devServerUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);

const services: Services = {
  ...deviceServices,
  backend: connectToEmulators(createBackend(EMULATOR_FIREBASE_OPTIONS), {
    host: devServerUrl.hostname,
    ports: DEV_EMULATOR_PORTS,
  }),
  googleSignIn: testLoginSignIn,
  supportEmail: DEV_SUPPORT_EMAIL,
  mediaStore: createLocalMediaStore(devServerUrl),
};

registerRootComponent(() => <DevApplication services={services} />);
