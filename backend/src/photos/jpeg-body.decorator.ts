import { createParamDecorator } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../common/api-error';

/** The request's unread body, as an `IncomingMessage`. */
export const JpegBody = createParamDecorator(
  (_, context) => {
    const { raw, body } = context.switchToHttp().getRequest<FastifyRequest>();
    if (body !== undefined)
      throw new ApiError('unsupported_format', 'The body is JSON, not JPEG');
    return raw;
  },
  [
    (target, key) => {
      const descriptor = Object.getOwnPropertyDescriptor(target, key!)!;
      ApiConsumes('image/jpeg')(target, key!, descriptor);
      ApiBody({ schema: { type: 'string', format: 'binary' } })(
        target,
        key!,
        descriptor,
      );
    },
  ],
);
