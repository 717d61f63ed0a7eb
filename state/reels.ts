import * as z from 'zod';
import { create } from 'zustand';

import { type ReelFiles, reelFilesSchema } from '@/domain/reels/reelFiles';

import { defineAccountValue } from './accountValues';
import { useSession } from './session';

export const isReelMuted = defineAccountValue('isReelMuted', z.boolean(), true);

/** By reel ID, the files of each upload that this device has started and not finished. */
export const pendingReelFiles = defineAccountValue(
  'pendingReelFiles',
  z.record(z.string(), reelFilesSchema.optional()),
  {},
);

export function setPendingReelFiles(reelId: string, files: ReelFiles | undefined): void {
  pendingReelFiles.setValue({ ...pendingReelFiles.getValue(), [reelId]: files });
}

interface RunningUpload {
  controller: AbortController;
  fraction: number;
}

/** By reel ID. It lives outside the screens, so that an upload continues across navigation. */
export const useRunningUploads = create<Record<string, RunningUpload | undefined>>(() => ({}));

export function setRunningUpload(reelId: string, upload: RunningUpload | undefined): void {
  useRunningUploads.setState({ [reelId]: upload });
}

export function abortUpload(reelId: string): void {
  useRunningUploads.getState()[reelId]?.controller.abort();
  setRunningUpload(reelId, undefined);
}

// An upload must not continue under another account.
useSession.subscribe(() => Object.keys(useRunningUploads.getState()).forEach(abortUpload));
