import type { Firestore } from 'firebase-admin/firestore';
import type { Page } from 'playwright-core';

import type { EmulatorPorts } from '@/dev/emulators';
import type { GoogleAccount, TestLoginName } from '@/dev/testLogins';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { User } from '@/domain/users/user';

export type BackendService = keyof EmulatorPorts;

/** What a scenario drives. Each scenario has its own browser storage; all share the database. */
export interface Preview {
  page: Page;
  /** The Admin SDK. Its writes fire triggers. */
  firestore: Firestore;
  /** Loads the app at `path`, signed in as `login` or else signed out. */
  openApp(path: string, login?: TestLoginName | GoogleAccount): Promise<void>;
  /** Opens `path` without reloading the app. */
  navigateTo(path: string): Promise<void>;
  /** Waits until an element with `text` is visible. */
  waitForText(text: string | RegExp): Promise<void>;
  /** Writes the current screen in each theme. */
  captureScreen(name: string): Promise<void>;
  /** Keeps later console errors that match `pattern` from failing the scenario. */
  expectConsoleError(pattern: RegExp): void;
  /** Creates a user with no history, at the shopper's location, for `openApp`. */
  createUser(overrides?: Partial<User>): Promise<GoogleAccount>;
  /** Grants the location permission and sets the device's position. */
  setGeolocation(coordinates: Coordinates): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  /** Leaves new requests unanswered. `services` defaults to Firestore and Functions. */
  stallBackend(services?: BackendService[]): Promise<void>;
  /** Makes new requests fail. `services` defaults to Firestore and Functions. */
  failBackend(services?: BackendService[]): Promise<void>;
  restoreBackend(): Promise<void>;
}

export type Scenario = (preview: Preview) => Promise<void>;

/** The default export of a file in scenarios/: its scenarios by name, which run in order. */
export type Scenarios = Record<string, Scenario>;
