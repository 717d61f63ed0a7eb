import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { writeSampleBills } from '@/dev/seed/billDocuments';

import { getAdminFirestore } from './adminSdk';
import { startBackendProxy } from './backendProxy';
import { renderApp } from './renderApp';
import type { TestStoreOwner, TestUser } from './testUsers';
import { waitUntil } from './waitUntil';

export const BILL_ROW = /^Corner Bakery · ₹200/;

export const OFFLINE_MESSAGE = /You’re offline. Connect to the internet/;

export async function writeBills(
  owner: TestStoreOwner,
  shopper: TestUser,
  billCount: number,
): Promise<void> {
  const items = [{ name: 'Butter croissant', qty: 2, unitPrice: 100 }];
  const bill = { store: owner.store, shopper: shopper.user, items, taxPercent: null };
  await writeSampleBills(
    getAdminFirestore(),
    Array(billCount).fill({ ...bill, issuedAt: Date.now() }),
  );
}

export async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function waitUntilStored(...texts: string[]): Promise<void> {
  return waitUntil(async () => {
    const storedText = await readStorage();
    expect(texts.filter((text) => !storedText.includes(text))).toEqual([]);
  });
}

export async function openTab(name: RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export function waitForBills(billCount: number): Promise<void> {
  return waitUntil(() =>
    expect(screen.getAllByRole('button', { name: BILL_ROW })).toHaveLength(billCount),
  );
}

/** Opens Bills online, through a proxy, and waits until the bills and totals are stored. */
export async function cacheBills(shopper: TestUser, options: Parameters<typeof renderApp>[0] = {}) {
  const setBackendMode = await startBackendProxy();
  const app = await renderApp({ signedInAs: shopper, path: '/bills', ...options });
  await waitUntilStored('Butter croissant', 'recentSummaries');
  return { ...app, setBackendMode };
}
