import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { createQueryClient } from '@/api/core/queryClient';
import { registerCleanup } from '@/tests/support/cleanups';

import { type CountedToggle, useCountedToggle } from './useToggle';

interface Request {
  isActive: boolean;
  resolve: (count: number) => void;
  reject: (error: Error) => void;
}

let requests: Request[];
let onError: jest.Mock;
let wrapper: (props: { children: ReactNode }) => ReactElement;

/** A toggle whose requests stay pending until the test settles them. */
function useTestToggle(targetId: string, loadedCount = 10): CountedToggle {
  const [isConfirmedActive, setIsConfirmedActive] = useState(false);
  return useCountedToggle({
    key: [targetId],
    isConfirmedActive,
    loadedCount,
    async sendState(isActive) {
      const count = await new Promise<number>((resolve, reject) =>
        requests.push({ isActive, resolve, reject }),
      );
      setIsConfirmedActive(isActive);
      return count;
    },
  });
}

/** Renders a toggle and turns it on, leaving its first request pending. */
async function renderPendingToggle(): Promise<{ current: CountedToggle }> {
  const { result } = renderHook(() => useTestToggle('first'), { wrapper });
  act(() => result.current.setActive(true));
  await waitFor(() => expect(result.current.isActive).toBe(true));
  await waitFor(() => expect(requests).toHaveLength(1));
  return result;
}

notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  requests = [];
  onError = jest.fn();
  const queryClient = createQueryClient(onError);
  // A finite gcTime would leave timers running after the test.
  queryClient.setDefaultOptions({ queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } });
  registerCleanup(async () => queryClient.clear());
  wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
});

describe('useCountedToggle', () => {
  it('shows the intent and its count before the server answers', async () => {
    const toggle = await renderPendingToggle();

    expect(toggle.current).toMatchObject({ isActive: true, count: 11 });
  });

  it("shows the server's count once it answers", async () => {
    const toggle = await renderPendingToggle();

    await act(async () => requests[0]?.resolve(25));

    await waitFor(() => expect(toggle.current).toMatchObject({ isActive: true, count: 25 }));
  });

  it('sends only the last of the intents that wait behind a request', async () => {
    const toggle = await renderPendingToggle();
    act(() => [false, true, false].forEach(toggle.current.setActive));

    await act(async () => requests[0]?.resolve(11));
    await waitFor(() => expect(requests.length).toBeGreaterThan(1));
    await act(async () => requests[1]?.resolve(10));

    await waitFor(() => expect(toggle.current).toMatchObject({ isActive: false, count: 10 }));
    expect(requests.map(({ isActive }) => isActive)).toEqual([true, false]);
  });

  it('shows the original count after a like, a reload, an unlike and another reload', async () => {
    const { result, rerender } = renderHook((count: number) => useTestToggle('first', count), {
      wrapper,
      initialProps: 10,
    });

    for (const [index, count] of [11, 10].entries()) {
      act(() => result.current.setActive(index === 0));
      await waitFor(() => expect(requests).toHaveLength(index + 1));
      await act(async () => requests[index]?.resolve(count));
      rerender(count);
    }

    await waitFor(() => expect(result.current).toMatchObject({ isActive: false, count: 10 }));
  });

  it('rolls back and reports the error when the request fails', async () => {
    const toggle = await renderPendingToggle();
    const error = new Error('The request failed');

    await act(async () => requests[0]?.reject(error));

    await waitFor(() => expect(toggle.current).toMatchObject({ isActive: false, count: 10 }));
    expect(onError).toHaveBeenCalledWith(error);
  });

  it("does not render another target's toggle again", async () => {
    const useOtherToggle = jest.fn(() => useTestToggle('second'));
    renderHook(useOtherToggle, { wrapper });

    await renderPendingToggle();

    expect(useOtherToggle).toHaveBeenCalledTimes(1);
  });
});
