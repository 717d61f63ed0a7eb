import { MINUTE_MS } from '@/domain/time/durations';

const MAX_AGE_AT_FIRST_REEL_MS = MINUTE_MS;
const MAX_AGE_MS = 15 * MINUTE_MS;

/** One pass through the feed. Its order is fixed, so that no reel moves while the user watches. */
export interface FeedSession {
  followedStoreIds: string[];
  startedAt: number;
}

/** Returns whether a user who returns to the reel at `activeIndex` gets `next` as a new session. */
export function isSessionOutdated(
  session: FeedSession,
  next: FeedSession,
  activeIndex: number,
): boolean {
  const maxAgeMs = activeIndex === 0 ? MAX_AGE_AT_FIRST_REEL_MS : MAX_AGE_MS;
  return (
    session.followedStoreIds.join() !== next.followedStoreIds.join() ||
    next.startedAt - session.startedAt > maxAgeMs
  );
}
