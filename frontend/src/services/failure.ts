import {
  ERROR_STATUS,
  type ErrorCode,
  type ErrorReply,
} from '@event-photo-sales/contract';
import { CancelledError } from '@tanstack/react-query';
import { AxiosHeaders, isAxiosError, isCancel } from 'axios';
import { common } from '@/i18n/messages/common';
import type { MessageKey, Translate } from '@/i18n/translate';

export interface Failure {
  code: ErrorCode | 'unreachable' | 'cancelled';
  /** The same call may succeed later. */
  transient: boolean;
  retryAfterSeconds?: number;
}

/** A longer wait is taken for a mistake. */
const LONGEST_WAIT_SECONDS = 3_600;

/** A reply that is not the API's own, as from a proxy or a captive portal, counts as no reply. */
export function failureOfReply(body?: unknown, retryAfter?: unknown): Failure {
  const { code, retryAfterSeconds: inBody } = Object(
    body,
  ) as Partial<ErrorReply>;
  const retryAfterSeconds =
    Math.min(Number(inBody ?? retryAfter), LONGEST_WAIT_SECONDS) || undefined;
  if (!code || !(code in ERROR_STATUS))
    return { code: 'unreachable', transient: true, retryAfterSeconds };
  return {
    code,
    retryAfterSeconds,
    transient: ERROR_STATUS[code] >= 500 || code === 'too_many_requests',
  };
}

/** For a call whose failure axios does not throw. */
export class FailedCall extends Error {
  constructor(
    message: string,
    readonly failure = failureOfReply(),
  ) {
    super(message);
  }
}

export function toFailure(error: unknown): Failure {
  if (isCancel(error) || error instanceof CancelledError)
    return { code: 'cancelled', transient: false };
  if (error instanceof FailedCall) return error.failure;
  if (!isAxiosError(error)) return { code: 'internal', transient: false };
  const headers = AxiosHeaders.from(error.response?.headers as AxiosHeaders);
  return failureOfReply(error.response?.data, headers.get('retry-after'));
}

export function describeFailure(error: unknown, t: Translate): string {
  const { code } = toFailure(error);
  return t(
    `common.failure.${code in common.en.failure ? code : 'other'}` as MessageKey,
  );
}
