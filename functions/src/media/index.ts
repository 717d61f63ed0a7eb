import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import {
  getMediaStatusEndpoint,
  removeMediaEndpoint,
  signUploadEndpoint,
} from '@/domain/media/endpoints';

import { createServerContext } from '../platform/admin';
import { defineCallable } from '../platform/callable';
import type { ObjectStorage } from './objectStorage';
import { getMediaStatus } from './ownedFiles';
import { MEDIA_HOLDERS, type MediaHolder } from './references';
import { removeAbandonedFiles, removeDroppedFiles, removeUnusedFile } from './removal';
import { signUpload } from './signUpload';

const SWEEP_TIMEOUT_SECONDS = 540;

function defineRemovalTrigger(storage: ObjectStorage, holder: MediaHolder): unknown {
  const document = `${holder.collectionName}/{documentId}`;
  return onDocumentWritten({ document, retry: true }, ({ data }) =>
    removeDroppedFiles(createServerContext().firestore, storage, holder, {
      before: data?.before.data(),
      after: data?.after.data(),
    }),
  );
}

export function createMediaFunctions(storage: ObjectStorage | null): Record<string, unknown> {
  if (!storage) return {};
  const triggers = Object.entries(MEDIA_HOLDERS).map(([name, holder]) => [
    `remove${name}Media`,
    defineRemovalTrigger(storage, holder),
  ]);
  return {
    ...Object.fromEntries(triggers),
    signUpload: defineCallable(signUploadEndpoint, (context, request) =>
      signUpload(context, storage, request),
    ),
    getMediaStatus: defineCallable(getMediaStatusEndpoint, (context, { url }) =>
      getMediaStatus(context, storage, url),
    ),
    removeMedia: defineCallable(removeMediaEndpoint, async (context, { url }) => {
      await removeUnusedFile(context, storage, url);
      return null;
    }),
    removeAbandonedMedia: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: SWEEP_TIMEOUT_SECONDS },
      () => removeAbandonedFiles(createServerContext(), storage),
    ),
  };
}
