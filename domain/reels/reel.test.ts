import { VIDEO_MAX_BYTE_COUNT } from '@/domain/media/mediaFile';
import { MINUTE_MS } from '@/domain/time/durations';
import { buildReel } from '@/tests/support/builders/reel';

import { isSessionOutdated } from './feedSession';
import { isReelInterrupted, PROCESSING_TIMEOUT_MS } from './reel';
import { assertVideoLimits } from './videoLimits';

describe('assertVideoLimits', () => {
  it.each([60_000, 60_033])('accepts %i ms at the size limit', (durationMs) => {
    expect(() => assertVideoLimits({ durationMs, byteCount: VIDEO_MAX_BYTE_COUNT })).not.toThrow();
  });

  it.each([
    [61_000, 1, { seconds: 61, maxSeconds: 60 }],
    [1000, VIDEO_MAX_BYTE_COUNT + 1, { megabytes: 100.1, maxMegabytes: 100 }],
  ])('refuses %i ms of %i bytes with the value and the limit', (durationMs, byteCount, values) => {
    expect(() => assertVideoLimits({ durationMs, byteCount })).toThrow(
      expect.objectContaining({ values: expect.objectContaining(values) }),
    );
  });
});

it.each([
  ['processing', 'stopped', 0, true],
  ['processing', 'none', PROCESSING_TIMEOUT_MS - 1, false],
  ['processing', 'none', PROCESSING_TIMEOUT_MS, true],
  ['processing', 'running', PROCESSING_TIMEOUT_MS, false],
  ['live', 'stopped', PROCESSING_TIMEOUT_MS, false],
] as const)('isReelInterrupted(%s, %s) after %i ms is %s', (status, localState, now, expected) => {
  expect(isReelInterrupted(buildReel({ status, updatedAt: 0 }), localState, now)).toBe(expected);
});

it.each([
  [['store'], 0, 5, true],
  [[], 2, 0, true],
  [[], 2, 5, false],
  [[], 16, 5, true],
])(
  'isSessionOutdated with follows %j after %i min at index %i is %s',
  (followedStoreIds, minutes, index, expected) => {
    const next = { followedStoreIds, startedAt: minutes * MINUTE_MS };

    expect(isSessionOutdated({ followedStoreIds: [], startedAt: 0 }, next, index)).toBe(expected);
  },
);
