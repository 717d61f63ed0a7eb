import fc from 'fast-check';

import { runCleanups } from '../cleanups';

fc.configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1) });

afterEach(runCleanups);
