import { decodeGeohash } from './geohashCell';
import { convertToRange, MAX_RANGE_COUNT } from './geohashRanges';
import { findInterval, type Interval, mergeIntervals, subtractIntervals } from './intervals';
import type { GeoDocument, RangePosition, RangeReader } from './rangeReader';

/** What has been read so far, so that no document is returned twice. */
export interface ScanState {
  readIntervals: Interval[];
  /** Where to resume in each geohash that holds more documents than one read returns. */
  resumePositions: RangePosition[];
}

export const EMPTY_SCAN_STATE: ScanState = { readIntervals: [], resumePositions: [] };

interface ScanStep<T> {
  state: ScanState;
  items: T[];
  readCount: number;
  isTruncated: boolean;
}

function getGeohashInterval(geohash: string): Interval {
  const start = decodeGeohash(geohash);
  return { start, end: start + 1 };
}

/** Reads up to `limit` documents from the part of `intervals` that `state` has not read. */
export async function scanIntervals<T extends GeoDocument>(
  readRanges: RangeReader<T>,
  state: ScanState,
  intervals: Interval[],
  limit: number,
): Promise<ScanStep<T>> {
  const unreadIntervals = subtractIntervals(intervals, state.readIntervals);
  const after =
    state.resumePositions.find(({ geohash }) =>
      findInterval(unreadIntervals, decodeGeohash(geohash)),
    ) ?? null;
  const requestedIntervals = after
    ? [getGeohashInterval(after.geohash)]
    : unreadIntervals.slice(0, MAX_RANGE_COUNT);

  const ranges = requestedIntervals.map(convertToRange);
  const { items, readCount, lastPosition } = await readRanges({ ranges, after, limit });

  // A truncated read leaves its last geohash incomplete. That geohash is read again later,
  // unless it filled the whole read, in which case only resuming makes progress.
  const completeEnd = lastPosition ? decodeGeohash(lastPosition.geohash) : Infinity;
  const completeItems = items.filter((item) => item.geohash !== lastPosition?.geohash);
  const mustResume = lastPosition !== null && completeItems.length === 0;
  const completeIntervals = subtractIntervals(requestedIntervals, [
    { start: completeEnd, end: Infinity },
  ]);

  return {
    state: {
      readIntervals: mergeIntervals([...state.readIntervals, ...completeIntervals]),
      resumePositions: [
        ...state.resumePositions.filter((position) => position !== after),
        ...(mustResume ? [lastPosition] : []),
      ],
    },
    items: mustResume ? items : completeItems,
    readCount: Math.max(1, readCount),
    isTruncated: lastPosition !== null,
  };
}
