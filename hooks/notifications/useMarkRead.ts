import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { markAllNotificationsRead, markNotificationsRead } from '@/api/notifications/notifications';
import type { Notification } from '@/domain/notifications/notification';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

/** A failure shows no message: the notifications just stay unread. */
export function useMarkRead(): (notificationIds: string[]) => void {
  const backend = useBackend();
  return useMutation({
    mutationFn: (notificationIds: string[]) => markNotificationsRead(backend, notificationIds),
    meta: { showsOwnError: true },
  }).mutate;
}

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  const backend = useBackend();
  const { id } = useProfile();
  return useMutation({ mutationFn: () => markAllNotificationsRead(backend, id) });
}

/**
 * Marks `unread` as read while the screen is focused. Returns the IDs of all that have been
 * unread since it mounted, so that the screen can go on showing them as new.
 */
export function useMarkReadOnFocus(unread: Notification[]): string[] {
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [newIds, setNewIds] = useState<string[]>([]);

  const unreadIds = unread.map(({ id }) => id);
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const markUnread = useEffectEvent(() => markRead(unreadIds));
  const unreadKey = unreadIds.join();
  useEffect(() => {
    if (isFocused && isOnline && unreadKey !== '') markUnread();
  }, [isFocused, isOnline, unreadKey]);

  return newIds;
}
