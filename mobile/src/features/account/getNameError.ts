import type { z } from 'zod';

import { i18next } from '@/i18n';

/** A zod error map for fields that use `nameSchema`. */
export function getNameError(issue: z.core.$ZodRawIssue): string {
  return issue.code === 'too_big'
    ? i18next.t('forms.tooLong', { maxLength: issue.maximum })
    : i18next.t('forms.required');
}
