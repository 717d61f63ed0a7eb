import { randomUUID } from 'node:crypto';

import type { Route } from 'playwright-core';

import type { EmulatorPorts } from '@/dev/emulators';
import type { PreviewOptions } from '@/dev/preview/previewWindow';
import { seedUser } from '@/dev/seed/accounts';
import { type GoogleAccount, TEST_LOGINS } from '@/dev/testLogins';
import { parseDocument } from '@/domain/documents/conversion';
import { type User, userSchema } from '@/domain/users/user';
import { createServerContext } from '@/functions/src/platform/admin';

import type { BackendService, Preview } from './scenario';

const DEFAULT_FAULT_SERVICES: BackendService[] = ['firestore', 'functions'];

/** What Chromium and Firestore log when a scenario breaks the network. */
const NETWORK_ERROR_PATTERN = /Failed to load resource: net::|@firebase\/firestore/;

interface PreviewDependencies extends Pick<
  Preview,
  'page' | 'captureScreen' | 'expectConsoleError'
> {
  ports: EmulatorPorts;
}

async function createUser(overrides: Partial<User> = {}): Promise<GoogleAccount> {
  const context = createServerContext();
  const snapshot = await context.firestore.collection('users').doc(TEST_LOGINS.shopper.id).get();
  const {
    homeLat = null,
    homeLng = null,
    homeLabel = null,
  } = parseDocument(snapshot, userSchema) ?? {};

  const id = randomUUID();
  const account = {
    id,
    displayName: overrides.displayName ?? 'Rohan Das',
    email: `${id}@example.com`,
  };
  await seedUser(context, account, {
    locationMode: 'manual',
    homeLat,
    homeLng,
    homeLabel,
    ...overrides,
  });
  return account;
}

export function createPreview(dependencies: PreviewDependencies): Preview {
  const { page, ports, captureScreen, expectConsoleError } = dependencies;

  async function interceptBackend(
    services: BackendService[],
    handleRequest: (route: Route) => unknown,
  ): Promise<void> {
    expectConsoleError(NETWORK_ERROR_PATTERN);
    const isIntercepted = (url: URL): boolean =>
      services.some((service) => Number(url.port) === ports[service]);
    await page.route(isIntercepted, handleRequest);
  }

  const stalledRoutes: Route[] = [];

  return {
    page,
    firestore: createServerContext().firestore,
    captureScreen,
    expectConsoleError,
    createUser,
    async openApp(path, login) {
      const account = typeof login === 'string' ? TEST_LOGINS[login] : login;
      const options: PreviewOptions = { ports, account };
      await page.addInitScript(`window.previewOptions = ${JSON.stringify(options)};`);
      await page.goto(path);
      await page.waitForFunction(() => window.navigateTo !== undefined);
    },
    navigateTo: (path) => page.evaluate((target) => window.navigateTo?.(target), path),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async setGeolocation({ lat, lng }) {
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: lat, longitude: lng });
    },
    // Only the reported state changes, so images keep loading, as they do from a phone's cache.
    async setOnline(isOnline) {
      expectConsoleError(NETWORK_ERROR_PATTERN);
      await page.evaluate((value) => {
        Object.defineProperty(navigator, 'onLine', { value, configurable: true });
        window.dispatchEvent(new Event(value ? 'online' : 'offline'));
      }, isOnline);
    },
    stallBackend: (services = DEFAULT_FAULT_SERVICES) =>
      interceptBackend(services, (route) => stalledRoutes.push(route)),
    failBackend: (services = DEFAULT_FAULT_SERVICES) =>
      interceptBackend(services, (route) => route.abort()),
    async restoreBackend() {
      await Promise.all(stalledRoutes.splice(0).map((route) => route.continue()));
      await page.unrouteAll();
    },
  };
}
