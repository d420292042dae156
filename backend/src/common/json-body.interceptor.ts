import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import readBody from 'raw-body';
import { ApiError } from './api-error';
import { requireModestShape } from './json-shape';

const APP_LIMIT_MB = 1;
const WEBSITE_LIMIT_MB = 20;

async function readJson(request: FastifyRequest): Promise<unknown> {
  const megabytes = request.routeOptions.url?.startsWith('/website/')
    ? WEBSITE_LIMIT_MB
    : APP_LIMIT_MB;
  const options = {
    limit: megabytes * 2 ** 20,
    length: request.headers['content-length'],
    encoding: true as const,
  };
  const text = await readBody(request.raw, options).catch(
    (error: readBody.RawBodyError) => {
      throw error.status === 413
        ? new ApiError('too_large', `The body is over ${megabytes} MB`)
        : error;
    },
  );
  requireModestShape(text);
  let body: unknown;
  try {
    body = JSON.parse(text || '{}');
  } catch {
    throw new ApiError('invalid', 'The body is not valid JSON');
  }
  if (typeof body !== 'object' || Array.isArray(body))
    throw new ApiError('invalid', 'The body must be a JSON object');
  return body;
}

/** Reads JSON after the access check, so a refused caller's body is never parsed. */
@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler) {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    if (/^application\/json/i.test(request.headers['content-type'] ?? ''))
      request.body = await readJson(request);
    return next.handle();
  }
}
