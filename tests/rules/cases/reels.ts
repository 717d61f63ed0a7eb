import {
  INTERRUPTED_REASON,
  type Reel,
  REEL_CAPTION_MAX_LENGTH,
  REEL_KINDS,
  reelDetailsSchema,
} from '@/domain/reels/reel';
import { buildReel } from '@/tests/support/builders/reel';

import { buildContentCases } from './content';
import { buildOptionalUrlVariants, buildTextVariants, buildVariants } from './fieldVariants';
import { CALLERS } from './fixture';
import {
  buildCase,
  buildFieldCases,
  CREATE_TIMESTAMPS,
  denyRequest,
  UPDATE_TIMESTAMP,
} from './ruleCase';

type Status = Reel['status'];

const path = 'reels/reel';
const DRAFT = buildReel({ status: 'processing', videoUrl: null });

/** The statuses that an owner may write, by the stored status. */
const TRANSITIONS: Record<Status, Status[]> = {
  processing: ['processing', 'failed', 'removed'],
  failed: ['processing', 'failed', 'removed'],
  live: ['removed'],
  removed: ['removed'],
};
const STATUSES = Object.keys(TRANSITIONS) as Status[];

export const REEL_CASES = [
  ...buildContentCases(path, DRAFT, [
    ...buildTextVariants(reelDetailsSchema, { caption: REEL_CAPTION_MAX_LENGTH }),
    buildOptionalUrlVariants('thumbUrl'),
    buildVariants('videoUrl', [null], ['video.mp4']),
    buildVariants('kind', REEL_KINDS, ['story']),
    buildVariants('linkedListingId', [null, 'product_abc', 'offer_abc'], ['store_abc']),
    buildVariants('failureReason', [null, INTERRUPTED_REASON], ['Free text']),
  ]),
  ...buildFieldCases(
    { operation: 'create', path, fields: { ...DRAFT, ...CREATE_TIMESTAMPS } },
    buildVariants('status', ['processing'], ['live', 'failed', 'removed']),
  ),
  ...STATUSES.flatMap((storedStatus) =>
    STATUSES.map((status) =>
      buildCase(TRANSITIONS[storedStatus].includes(status), `from ${storedStatus} to ${status}`, {
        operation: 'update',
        path,
        documents: { [path]: { ...DRAFT, status: storedStatus } },
        fields: { status, ...UPDATE_TIMESTAMP },
      }),
    ),
  ),
  ...buildFieldCases(
    { operation: 'update', path, fields: { status: 'removed', ...UPDATE_TIMESTAMP } },
    {
      valid: [{ videoUrl: null, thumbUrl: null }],
      invalid: [{ videoUrl: null, thumbUrl: 'thumbnail.jpg' }, { thumbUrl: null }],
    },
  ),
  ...STATUSES.filter((status) => status !== 'live').map((status) =>
    denyRequest(`to a shopper when the status is ${status}`, {
      operation: 'get',
      path,
      caller: CALLERS.shopper,
      documents: { [path]: { ...DRAFT, status } },
    }),
  ),
];
