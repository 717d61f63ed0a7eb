import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteAccountEndpoint } from '@/domain/account/endpoints';

import { createServerContext } from '../platform/admin';
import { defineCallable } from '../platform/callable';
import type { ServerServices } from '../serverServices';
import { resumeAccountDeletions, runAccountDeletion } from './runAccountDeletion';
import { startAccountDeletion } from './startAccountDeletion';

const TIMEOUT_SECONDS = 540;

export function createAccountFunctions({ objectStorage }: ServerServices): Record<string, unknown> {
  return {
    deleteAccount: defineCallable(deleteAccountEndpoint, startAccountDeletion),
    runAccountDeletion: onDocumentCreated(
      { document: 'accountDeletions/{userId}', retry: true, timeoutSeconds: TIMEOUT_SECONDS },
      ({ params }) => runAccountDeletion(createServerContext(), objectStorage, params.userId),
    ),
    resumeAccountDeletions: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: TIMEOUT_SECONDS },
      () => resumeAccountDeletions(createServerContext(), objectStorage),
    ),
  };
}
