import { onDocumentDeleted } from 'firebase-functions/firestore';

import { setBlockEndpoint } from '@/domain/moderation/block';
import { resolveReportEndpoint } from '@/domain/moderation/moderationCase';
import { reportContentEndpoint } from '@/domain/moderation/report';

import { createServerContext } from '../platform/admin';
import { defineCallable } from '../platform/callable';
import { reportContent } from './reportContent';
import { getCaseReference } from './reportedContent';
import { resolveReport } from './resolveReport';
import { setBlock } from './setBlock';

export const moderationFunctions = {
  reportContent: defineCallable(reportContentEndpoint, reportContent),
  resolveReport: defineCallable(resolveReportEndpoint, resolveReport),
  setBlock: defineCallable(setBlockEndpoint, setBlock),

  // The case holds the author's text but no ID by which account deletion could find it.
  deleteRequirementCase: onDocumentDeleted(
    { document: 'requirements/{requirementId}', retry: true },
    ({ params }) =>
      getCaseReference(createServerContext().firestore, {
        targetType: 'requirement',
        targetId: params.requirementId,
      }).delete(),
  ),
};
