import { setBlockEndpoint } from '@/domain/moderation/block';
import { resolveReportEndpoint } from '@/domain/moderation/moderationCase';
import { reportContentEndpoint } from '@/domain/moderation/report';

import { defineCallable } from '../platform/callable';
import { reportContent } from './reportContent';
import { resolveReport } from './resolveReport';
import { setBlock } from './setBlock';

export const moderationFunctions = {
  reportContent: defineCallable(reportContentEndpoint, reportContent),
  resolveReport: defineCallable(resolveReportEndpoint, resolveReport),
  setBlock: defineCallable(setBlockEndpoint, setBlock),
};
