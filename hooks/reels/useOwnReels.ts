import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { type Page, PAGING_OPTIONS } from '@/api/core/paging';
import {
  fetchLiveReelCount,
  fetchOwnReel,
  fetchOwnReelPage,
  markReelInterrupted,
  removeReel,
} from '@/api/reels/ownReels';
import { reelKeys } from '@/api/reels/reelKeys';
import { INTERRUPTED_REASON, isReelInterrupted, type Reel } from '@/domain/reels/reel';
import type { ReelFiles } from '@/domain/reels/reelFiles';
import type { RefusalReason } from '@/domain/refusalReasons';
import { useRefreshCatalogue } from '@/hooks/catalogue/useRefreshCatalogue';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useBackend, useServices } from '@/hooks/useServices';
import {
  abortUpload,
  pendingReelFiles,
  setPendingReelFiles,
  useRunningUploads,
} from '@/state/reels';

const POLL_INTERVAL_MS = 10_000;

function hasProcessingReel({ items }: Page<Reel>): boolean {
  return items.some(({ status }) => status === 'processing');
}

export function useOwnReels(): UseInfiniteQueryResult<Reel[]> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: reelKeys.ownList(storeId),
    queryFn: ({ pageParam }) => fetchOwnReelPage(backend, storeId, pageParam),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // The server can confirm a reel after the list's last read, or after the app stopped waiting.
    refetchInterval: ({ state }) =>
      (state.error !== null || state.data?.pages.some(hasProcessingReel)) && POLL_INTERVAL_MS,
  });
}

export function useLiveReelCount(): number | undefined {
  const backend = useBackend();
  const storeId = useMyStore().id;
  return useQuery({
    queryKey: reelKeys.ownLiveCount(storeId),
    queryFn: () => fetchLiveReelCount(backend, storeId),
  }).data;
}

/** Read once each time the editor opens. The data is `null` unless the reel still needs a video. */
export function useReelToRetry(reelId: string): UseQueryResult<Reel | null> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  return useQuery({
    queryKey: reelKeys.editor(reelId),
    queryFn: () => fetchOwnReel(backend, storeId, reelId),
    select: (reel) => (reel?.status === 'live' ? null : reel),
    gcTime: 0,
    staleTime: 'static',
  });
}

export type OwnReelState =
  | { status: 'uploading'; fraction: number }
  | { status: 'failed'; reason: RefusalReason }
  | { status: 'processing' | 'live' | 'hidden' };

/** Combines the stored status with this device's uploads, and stores an interruption it finds. */
export function useOwnReelState(reel: Reel, now: number): OwnReelState {
  const backend = useBackend();
  const fraction = useRunningUploads((uploads) => uploads[reel.id]?.fraction);
  const idleState = pendingReelFiles.useValue()[reel.id] ? 'stopped' : 'none';
  const isInterrupted = isReelInterrupted(
    reel,
    fraction === undefined ? idleState : 'running',
    now,
  );

  useEffect(() => {
    // If this write fails, the scheduled function makes it.
    if (isInterrupted) markReelInterrupted(backend, reel.id).catch(() => undefined);
  }, [backend, reel.id, isInterrupted]);

  if (reel.moderationStatus === 'hidden') return { status: 'hidden' };
  if (reel.status === 'live') return { status: 'live' };
  if (fraction !== undefined && fraction < 1) return { status: 'uploading', fraction };
  if (fraction === undefined && (isInterrupted || reel.status === 'failed')) {
    return { status: 'failed', reason: reel.failureReason ?? INTERRUPTED_REASON };
  }
  return { status: 'processing' };
}

/** Returns the function that finds a failed reel's files, if they are still on this device. */
export function useFindReelFiles(): (reelId: string) => ReelFiles | null {
  const { videoPicker } = useServices();
  return (reelId) => {
    const files = pendingReelFiles.getValue()[reelId];
    const uris = files && [files.video.uri, files.thumbnail.uri, files.thumbnail.smallUri];
    return files && uris?.every((uri) => videoPicker.hasFile(uri)) ? files : null;
  };
}

/** Removes a reel with its media, and cancels its upload. */
export function useRemoveReel(): UseMutationResult<void, Error, Reel> {
  const { backend, mediaStore } = useServices();
  return useMutation({
    async mutationFn({ id, videoUrl, thumbUrl }) {
      abortUpload(id);
      await removeReel(backend, id);
      const urls = [videoUrl, thumbUrl, pendingReelFiles.getValue()[id]?.uploadedVideoUrl];
      setPendingReelFiles(id, undefined);
      // The server removes any file that this leaves.
      void Promise.allSettled(urls.map((url) => url && mediaStore.removeFile(url)));
    },
    onSuccess: useRefreshCatalogue(reelKeys.own(useMyStore().id)),
  });
}
