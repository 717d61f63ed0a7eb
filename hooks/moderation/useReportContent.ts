import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { reportContent } from '@/api/moderation/reports';
import { addReportedContent, type ReportInput } from '@/domain/moderation/report';
import { usePatchProfile, useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

/** `onSuccess` runs even if the report has already unmounted the calling component. */
export function useReportContent(
  onSuccess: () => void,
): UseMutationResult<null, Error, ReportInput> {
  const backend = useBackend();
  const { reportedContentIds } = useProfile();
  const patchProfile = usePatchProfile();
  return useMutation({
    mutationFn: (input) => reportContent(backend, input),
    onSuccess(_result, input) {
      patchProfile({ reportedContentIds: addReportedContent(reportedContentIds, input) });
      onSuccess();
    },
  });
}
