import {
  ERROR_STATUS,
  type ErrorCode,
  type ErrorReply,
} from '@event-photo-sales/contract';
import { isAxiosError, isCancel } from 'axios';
import { common } from '@/i18n/messages/common';
import type { MessageKey, Translate } from '@/i18n/translate';

export interface Failure {
  code: ErrorCode | 'unreachable' | 'cancelled';
  /** The same call may succeed later. */
  transient: boolean;
  retryAfterSeconds?: number;
}

/** A reply that is not the API's own, as from a proxy or a captive portal, counts as no reply. */
export function failureOfReply(body: unknown): Failure {
  const { code, retryAfterSeconds } = Object(body) as Partial<ErrorReply>;
  if (!code || !(code in ERROR_STATUS))
    return { code: 'unreachable', transient: true };
  return {
    code,
    retryAfterSeconds,
    transient: ERROR_STATUS[code] >= 500 || code === 'too_many_requests',
  };
}

export function toFailure(error: unknown): Failure {
  if (isCancel(error)) return { code: 'cancelled', transient: false };
  return isAxiosError(error)
    ? failureOfReply(error.response?.data)
    : { code: 'internal', transient: false };
}

export function describeFailure(error: unknown, t: Translate): string {
  const { code } = toFailure(error);
  return t(
    `common.failure.${code in common.en.failure ? code : 'other'}` as MessageKey,
  );
}
