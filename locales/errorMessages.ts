import type * as z from 'zod';

import { RefusalError, type RefusalValues } from '@/domain/refusal';
import type { RefusalReason } from '@/domain/refusalReasons';

import { i18n } from './i18n';

/** Returns the user's wording for a refusal's reason. */
export function getReasonMessage(reason: RefusalReason, values: RefusalValues = {}): string {
  return i18n.t(`refusals.${reason}`, { ...values, defaultValue: i18n.t('refusals.unexpected') });
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RefusalError
    ? getReasonMessage(error.reason, error.values)
    : getReasonMessage('unexpected');
}

/** Returns the user's wording for a form's validation issue. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'custom':
      return getReasonMessage(issue.params?.reason, issue.params?.values);
    case 'too_small': {
      const count = Number(issue.minimum);
      if (issue.origin === 'number') return i18n.t('validation.tooLow', { count });
      if (issue.origin === 'array') return i18n.t('validation.tooFew', { count });
      return issue.input ? i18n.t('validation.tooShort', { count }) : i18n.t('validation.required');
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      if (issue.origin === 'number') return i18n.t('validation.tooHigh', { count });
      if (issue.origin === 'array') return i18n.t('validation.tooMany', { count });
      return i18n.t('validation.tooLong', { count });
    }
    default:
      return issue.input ? i18n.t('validation.invalid') : i18n.t('validation.required');
  }
}
