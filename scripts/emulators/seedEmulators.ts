import { seedDatabase, type SeedOptions } from '@/dev/seed';

import type { Emulators } from './startEmulators';

export async function sendHubCommand({ hubUrl }: Emulators, command: string): Promise<void> {
  const response = await fetch(`${hubUrl}/functions/${command}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`Hub command ${command} returned status ${response.status}`);
}

/** Points this process's Admin SDK at `emulators`, and seeds them without firing triggers. */
export async function seedEmulators(emulators: Emulators, options: SeedOptions): Promise<void> {
  Object.assign(process.env, emulators.environment);
  await sendHubCommand(emulators, 'disableBackgroundTriggers');
  await seedDatabase(options);
  await sendHubCommand(emulators, 'enableBackgroundTriggers');
}
