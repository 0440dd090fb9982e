import type { Suspension } from '@quadwire/contract';

import { i18n } from '../i18n';
import { errors } from '../i18n/en/errors';
import { formatDateTime } from '../utils/dateFormat';
import { ApiError } from './apiError';

/** Returns the text that tells a member why `error` happened and what to do next. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unknown');
  if (error.kind !== 'response') return i18n.t(`errors.${error.kind}`);
  if (error.reason === 'rate_limited') return error.message;
  if (error.suspension) return getSuspensionMessage(error.suspension);
  return hasReasonText(error.reason)
    ? i18n.t(`errors.reasons.${error.reason}`)
    : i18n.t('errors.unknown');
}

export function getSuspensionMessage({ until, reason }: Suspension): string {
  return i18n.t('errors.suspension', { until: formatDateTime(until), reason });
}

function hasReasonText(reason: string | undefined): reason is keyof typeof errors.reasons {
  return reason !== undefined && reason in errors.reasons;
}
