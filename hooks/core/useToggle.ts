import {
  hashKey,
  type QueryKey,
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { playSelectionHaptic } from '@/services/haptics';

export interface Toggle {
  isActive: boolean;
  setActive: (isActive: boolean) => void;
}

export interface CountedToggle extends Toggle {
  count: number;
}

interface ToggleOptions {
  /** Every component that uses the same key shows the same pending state. */
  key: QueryKey;
  /** The state that the server last confirmed. */
  isConfirmedActive: boolean;
  /** Sends the target state, and stores it as confirmed before it resolves. */
  sendState: (isActive: boolean) => Promise<void>;
}

/**
 * A server-side toggle that shows the user's last intent at once. Requests go one at a time, and
 * an intent that a later one has replaced is not sent. After a failure the confirmed state shows.
 */
export function useToggle({ key, isConfirmedActive, sendState }: ToggleOptions): Toggle {
  const queryClient = useQueryClient();
  const filters = { mutationKey: key, exact: true, status: 'pending' } as const;
  const intents = useMutationState({ filters, select: ({ state }) => state.variables === true });
  const { mutate } = useMutation({
    mutationKey: key,
    scope: { id: hashKey(key) },
    async mutationFn(isActive: boolean) {
      const isReplaced = queryClient.isMutating(filters) > 1;
      if (!isReplaced) await sendState(isActive);
    },
  });

  return {
    isActive: intents.at(-1) ?? isConfirmedActive,
    setActive(isActive) {
      playSelectionHaptic();
      mutate(isActive);
    },
  };
}

interface CountedToggleOptions extends Omit<ToggleOptions, 'sendState'> {
  /** The count in the target's document, as it was loaded. */
  loadedCount: number;
  /** Like `sendState` of `useToggle`, and resolves with the new count. */
  sendState: (isActive: boolean) => Promise<number>;
}

/** The count that the last request returned, and the `loadedCount` that it supersedes. */
interface CountResult {
  count: number;
  replacedCount: number;
}

/** A toggle with a count that includes the user's change, until a newer `loadedCount` arrives. */
export function useCountedToggle({
  loadedCount,
  sendState,
  ...options
}: CountedToggleOptions): CountedToggle {
  const queryClient = useQueryClient();
  const countKey = [...options.key, 'count'];
  const { data: lastResult } = useQuery<CountResult>({
    queryKey: countKey,
    queryFn: skipToken,
  });
  const toggle = useToggle({
    ...options,
    async sendState(isActive) {
      const count = await sendState(isActive);
      queryClient.setQueryData<CountResult>(countKey, { count, replacedCount: loadedCount });
    },
  });
  const confirmedCount = lastResult?.replacedCount === loadedCount ? lastResult.count : loadedCount;
  const pendingChange = Number(toggle.isActive) - Number(options.isConfirmedActive);
  return { ...toggle, count: Math.max(0, confirmedCount + pendingChange) };
}
