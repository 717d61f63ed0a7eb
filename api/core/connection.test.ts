import { RefusalError } from '@/domain/refusal';
import type { Backend } from '@/services/backend/types';

import { reconnectOnRetry } from './connection';
import { createQueryClient } from './queryClient';

const mockCalls: string[] = [];

jest.mock('firebase/firestore', () => ({
  disableNetwork: () => mockCalls.push('disable'),
  enableNetwork: () => mockCalls.push('enable'),
}));

/** Returns the calls made by the retries of two queries that failed with `reason`. */
async function retryQueries(reason): Promise<string[]> {
  const queryClient = createQueryClient(jest.fn());
  reconnectOnRetry({} as Backend, queryClient);
  const fetchBoth = (queryFn: () => Promise<number>) =>
    Promise.all(
      ['bills', 'totals'].map((name) =>
        queryClient.prefetchQuery({ queryKey: [name], queryFn, retry: false }),
      ),
    );
  await fetchBoth(() => Promise.reject(new RefusalError(reason, 'Failed')));
  mockCalls.length = 0;
  await fetchBoth(async () => mockCalls.push('read'));
  return mockCalls;
}

describe('reconnectOnRetry', () => {
  it.each(['unreachable', 'timeout'])(
    'reconnects once, before the reads, after %s',
    async (reason) => {
      expect(await retryQueries(reason)).toEqual(['disable', 'enable', 'read', 'read']);
    },
  );

  it('keeps the connection after a refusal', async () => {
    expect(await retryQueries('rate_limited')).toEqual(['read', 'read']);
  });
});
