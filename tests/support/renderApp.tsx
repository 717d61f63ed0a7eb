import '@/locales/i18n';

import { readFile } from 'node:fs/promises';

import { onlineManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { signInWithCredential } from 'firebase/auth';

import { connectToEmulators } from '@/dev/emulatorBackend';
import { EMULATOR_FIREBASE_OPTIONS } from '@/dev/emulators';
import { createStandInServices } from '@/dev/standIns/createStandInServices';
import { createTestCredential, type GoogleAccount } from '@/dev/testLogins';
import { ServicesProvider } from '@/hooks/useServices';
import { createBackend } from '@/services/backend/createBackend';
import type { GoogleSignIn } from '@/services/googleSignIn/types';
import type { Services } from '@/services/services';
import { hideToast } from '@/state/toast';

import { registerCleanup } from './cleanups';
import { closeBackend, enableLongPolling, getEmulatorAddress } from './testBackend';
import { buildGoogleAccount, type TestAccount } from './testUsers';

interface RenderOptions {
  /** Without it, the app starts signed out. */
  signedInAs?: TestAccount;
  /** The route to open, as a deep link would. */
  path?: string;
  services?: Partial<Omit<Services, 'backend'>>;
}

interface RenderedApp {
  services: Services;
  /** Quits and reopens the app at `path`. Only what it wrote to device storage remains. */
  restartApp: (path?: string) => Promise<RenderedApp>;
}

const routeContext = getMockContext('app');

let closeRunningApp: (() => Promise<void>) | undefined;

/** A Google picker whose user always selects `account`. */
export function createFixedGoogleSignIn(account: GoogleAccount): GoogleSignIn {
  return {
    getCredential: async () => createTestCredential(account),
    signOut: () => Promise.resolve(),
  };
}

async function closeApp(): Promise<void> {
  await closeRunningApp?.();
  closeRunningApp = undefined;
  // Module state outlives an unmount, but not a real restart.
  onlineManager.setOnline(true);
  hideToast();
}

/**
 * Renders the real routes against the emulators; query the result through `screen`. A second call
 * in one test closes the first app.
 */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { signedInAs, path = '/' } = options;
  await closeApp();
  registerCleanup(closeApp);

  enableLongPolling();
  const backend = connectToEmulators(
    createBackend(EMULATOR_FIREBASE_OPTIONS),
    getEmulatorAddress(),
  );
  closeRunningApp = () => closeBackend(backend);
  const account = signedInAs?.googleAccount ?? buildGoogleAccount();
  if (signedInAs) await signInWithCredential(backend.auth, createTestCredential(account));

  const appServices = {
    ...createStandInServices(),
    readLocalities: () => readFile('assets/localities.tsv', 'utf8'),
    googleSignIn: createFixedGoogleSignIn(account),
    ...options.services,
  };
  const services = { ...appServices, backend };
  const { unmount } = render(
    <ServicesProvider value={services}>
      <ExpoRoot context={routeContext} location={path} />
    </ServicesProvider>,
  );
  closeRunningApp = () => {
    unmount();
    return closeBackend(backend);
  };

  // The emulators update the app at any time, which React would report as a missing act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  return {
    services,
    restartApp: (restartPath) => renderApp({ path: restartPath, services: appServices }),
  };
}
