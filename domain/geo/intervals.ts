/** The numbers from `start` up to, but excluding, `end`. */
export interface Interval {
  start: number;
  end: number;
}

/** Returns the union as sorted intervals that neither overlap nor touch. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else if (start < end) merged.push({ start, end });
  }
  return merged;
}

export function subtractIntervals(intervals: Interval[], removed: Interval[]): Interval[] {
  return removed.reduce(
    (remaining, { start, end }) =>
      remaining
        .flatMap((interval) => [
          { start: interval.start, end: Math.min(interval.end, start) },
          { start: Math.max(interval.start, end), end: interval.end },
        ])
        .filter((interval) => interval.start < interval.end),
    intervals,
  );
}

export function findInterval(intervals: Interval[], value: number): Interval | undefined {
  return intervals.find(({ start, end }) => start <= value && value < end);
}
