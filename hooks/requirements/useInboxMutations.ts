import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { setEntryDismissed } from '@/api/requirements/inbox';
import { createReply, replyKeys, updateReply } from '@/api/requirements/replies';
import { getNotificationId } from '@/domain/notifications/notification';
import type { InboxEntry } from '@/domain/requirements/inboxEntry';
import type { ReplyDetails } from '@/domain/requirements/reply';
import { useMarkRead } from '@/hooks/notifications/useMarkRead';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useBackend } from '@/hooks/useServices';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/state/toast';

interface ReplyVariables {
  entry: InboxEntry;
  details: ReplyDetails;
  isEdit: boolean;
}

export function useSendReply(): UseMutationResult<void, Error, ReplyVariables> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const markRead = useMarkRead();
  const { currency } = useMyStore();
  return useMutation({
    mutationFn({ entry: { requirementId, storeId }, details, isEdit }) {
      const draft = { ...details, currency, requirementId, storeId };
      return isEdit ? updateReply(backend, draft) : createReply(backend, draft);
    },
    onSuccess(_result, { entry, details, isEdit }) {
      queryClient.setQueryData(replyKeys.own(entry.id), { ...details, currency });
      markRead([getNotificationId('requirement', entry.id)]);
      const message = i18n.t(isEdit ? 'requirements.reply.updated' : 'requirements.reply.sent');
      showToast(message, 'success');
    },
  });
}

/** Dismisses an entry, or restores one that is dismissed. */
export function useToggleDismissed(): UseMutationResult<void, Error, InboxEntry> {
  const backend = useBackend();
  const markRead = useMarkRead();
  return useMutation({
    mutationFn: (entry) => setEntryDismissed(backend, entry.id, !entry.isDismissed),
    onSuccess: (_result, entry) => markRead([getNotificationId('requirement', entry.id)]),
  });
}
