import { MEGABYTE, VIDEO_MAX_BYTE_COUNT } from '@/domain/media/mediaFile';
import { RefusalError } from '@/domain/refusal';

export const VIDEO_LIMITS = { maxSeconds: 60, maxMegabytes: VIDEO_MAX_BYTE_COUNT / MEGABYTE };

/** The refusals of a file that would be refused again, so that a retry needs another video. */
const INVALID_VIDEO_REASONS = ['reel_too_long', 'reel_too_large', 'reel_not_video'];

export interface VideoMetadata {
  durationMs: number;
  byteCount: number;
}

/** Rounds up to one decimal, so that a size past the limit never reads as the limit. */
export function getMegabyteCount(byteCount: number): number {
  return Math.ceil((byteCount / MEGABYTE) * 10) / 10;
}

/** The duration is rounded to seconds: a camera that stops at the limit overshoots by a frame. */
export function assertVideoLimits({ durationMs, byteCount }: VideoMetadata): void {
  const { maxSeconds } = VIDEO_LIMITS;
  const seconds = Math.round(durationMs / 1000);
  if (seconds > maxSeconds) {
    throw new RefusalError(
      'reel_too_long',
      `The duration must be at most ${maxSeconds} s; received durationMs ${durationMs}`,
      { ...VIDEO_LIMITS, seconds },
    );
  }
  if (byteCount > VIDEO_MAX_BYTE_COUNT) {
    throw new RefusalError(
      'reel_too_large',
      `byteCount must be at most ${VIDEO_MAX_BYTE_COUNT}; received ${byteCount}`,
      { ...VIDEO_LIMITS, megabytes: getMegabyteCount(byteCount) },
    );
  }
}

export function isInvalidVideoError(error: unknown): boolean {
  return error instanceof RefusalError && INVALID_VIDEO_REASONS.includes(error.reason);
}
