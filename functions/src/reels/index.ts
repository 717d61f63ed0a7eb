import { onSchedule } from 'firebase-functions/scheduler';

import { confirmReelEndpoint } from '@/domain/reels/reel';

import { createServerContext } from '../platform/admin';
import { defineCallable } from '../platform/callable';
import { confirmReel } from './confirmReel';
import { failInterruptedReels } from './failInterruptedReels';
import type { VideoInspector } from './videoInspector';

export function createReelFunctions(inspectVideo: VideoInspector): Record<string, unknown> {
  return {
    confirmReel: defineCallable(confirmReelEndpoint, (context, input) =>
      confirmReel(context, inspectVideo, input),
    ),
    failInterruptedReels: onSchedule('every 30 minutes', () =>
      failInterruptedReels(createServerContext()),
    ),
  };
}
