import { EMULATOR_PROJECT_ID } from '@/dev/emulators';

/** A Firestore project that belongs to one jest worker and fires no triggers. */
export function getIsolatedProjectId(workerId = process.env.JEST_WORKER_ID): string {
  return `${EMULATOR_PROJECT_ID}-worker-${workerId}`;
}
