import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { generateDocumentId } from '@/api/core/writes';
import { saveProcessingReel } from '@/api/reels/ownReels';
import { reelKeys } from '@/api/reels/reelKeys';
import { uploadReel } from '@/api/reels/uploadReel';
import type { ReelDetails } from '@/domain/reels/reel';
import type { ReelFiles } from '@/domain/reels/reelFiles';
import { isInvalidVideoError } from '@/domain/reels/videoLimits';
import { useRefreshCatalogue } from '@/hooks/catalogue/useRefreshCatalogue';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useBackend, useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/locales/errorMessages';
import { i18n } from '@/locales/i18n';
import { abortUpload, setPendingReelFiles, setRunningUpload } from '@/state/reels';
import { showToast } from '@/state/toast';

/** Returns the function that uploads a processing reel. It outlives the screen and never rejects. */
function useRunUpload(): (reelId: string, files: ReelFiles) => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = reelKeys.own(useMyStore().id);
  const refreshCatalogue = useRefreshCatalogue();

  return async (reelId, files) => {
    const controller = new AbortController();
    const { signal } = controller;
    function setProgress(fraction: number): void {
      if (!signal.aborted) setRunningUpload(reelId, { controller, fraction });
    }

    abortUpload(reelId);
    setProgress(0);
    setPendingReelFiles(reelId, files);
    try {
      await uploadReel(services, {
        reelId,
        files,
        signal,
        onProgress: setProgress,
        onVideoStored(uploadedVideoUrl) {
          setProgress(1);
          setPendingReelFiles(reelId, { ...files, uploadedVideoUrl });
        },
      });
      if (signal.aborted) return;
      setPendingReelFiles(reelId, undefined);
      refreshCatalogue();
      showToast(i18n.t('reels.owner.published'), 'success');
    } catch (error) {
      if (signal.aborted) return;
      if (isInvalidVideoError(error)) setPendingReelFiles(reelId, undefined);
      showToast(i18n.t('reels.owner.notPublished', { cause: getErrorMessage(error) }), 'error');
    }
    // The SDK would answer a new query from an identical one in flight, which can predate the write.
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    // The row keeps its progress until the list has the reel's new status.
    await queryClient.invalidateQueries({ queryKey });
    if (!signal.aborted) setRunningUpload(reelId, undefined);
  };
}

/**
 * Saves the reel as processing and succeeds once its upload has started. With a `reelId` of
 * `null`, it creates one reel however often it is retried.
 */
export function usePostReel(
  reelId: string | null,
): UseMutationResult<void, Error, { details: ReelDetails; files: ReelFiles }> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const storeId = useMyStore().id;
  const runUpload = useRunUpload();
  const [newId] = useState(() => generateDocumentId(backend));

  return useMutation({
    async mutationFn({ details, files }) {
      const id = reelId ?? newId;
      await saveProcessingReel(backend, storeId, id, details);
      void runUpload(id, files);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: reelKeys.own(storeId) }),
  });
}
