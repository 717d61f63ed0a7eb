import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { browserLocalPersistence, signInWithCredential } from 'firebase/auth';
import { TextInput } from 'react-native';

import { NativeVideoPlayer } from '@/services/video/NativeVideoPlayer';

import { DevApplication } from '../DevApplication';
import { createEmulatorBackend } from '../emulatorBackend';
import { DEV_EMULATOR_PORTS } from '../emulators';
import { createStandInServices } from '../standIns/createStandInServices';
import { testLoginSignIn } from '../testLoginPicker/testLoginSignIn';
import { createTestCredential } from '../testLogins';
import { browserFiles } from './browserFiles';
import { browserVideoPicker, watchBrowserWifi } from './browserVideo';
import type { PreviewOptions } from './previewWindow';
import { addUploadSimulation, browserPhotoPicker } from './simulatedMedia';

// Inputs in a bottom sheet call this on blur, and react-native-web has only its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

async function startPreview({ ports, account }: PreviewOptions): Promise<void> {
  const address = { host: window.location.hostname, ports };
  const backend = createEmulatorBackend(address, 'preview', browserLocalPersistence);
  if (account) await signInWithCredential(backend.auth, createTestCredential(account));

  const standIns = createStandInServices();
  const services = {
    ...standIns,
    files: browserFiles,
    mediaStore: addUploadSimulation(standIns.mediaStore),
    photoPicker: browserPhotoPicker,
    VideoPlayer: NativeVideoPlayer,
    videoPicker: browserVideoPicker,
    watchWifi: watchBrowserWifi,
    backend,
    googleSignIn: testLoginSignIn,
  };
  registerRootComponent(() => <DevApplication services={services} />);
  window.navigateTo = (path) => router.navigate(path);
}

void startPreview(window.previewOptions ?? { ports: DEV_EMULATOR_PORTS });
