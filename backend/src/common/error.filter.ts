import {
  ERROR_STATUS,
  type ErrorCode,
  type ErrorReply,
} from '@event-photo-sales/contract';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isOutage } from './outage';
import { ApiError, unavailable } from './api-error';
import { logFailure } from './log';

const CODE_OF_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_format',
};
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
// A transaction that PostgreSQL rolled back or cancelled, such as in a deadlock.
const WORTH_A_RETRY = /^(40|57)...$/;

function toReply(error: unknown): ErrorReply {
  if (error instanceof ApiError) return error.reply;
  const {
    code = '',
    message = '',
    statusCode,
  } = error as { code?: string; message?: string; statusCode?: number };
  const status =
    error instanceof HttpException ? error.getStatus() : statusCode;
  if (status && status < 500)
    return { code: CODE_OF_STATUS[status] ?? 'invalid', message };
  logFailure('A request failed', error);
  if (DISK_FULL.test(code))
    return { code: 'storage_full', message: "The server's disk is full" };
  if (isOutage(error) || WORTH_A_RETRY.test(code))
    return unavailable('The database is unavailable. Try again').reply;
  return { code: 'internal', message: 'Something went wrong on the server' };
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<FastifyReply>();
    const reply = toReply(error);
    if (reply.retryAfterSeconds)
      response.header('retry-after', reply.retryAfterSeconds);
    response
      .status(ERROR_STATUS[reply.code])
      .type('application/json')
      .header('cache-control', 'no-store')
      .send(reply);
  }
}
