import { MINUTE_MS } from '@event-photo-sales/contract';
import compress from '@fastify/compress';
import serveStatic from '@fastify/static';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import { SwaggerModule } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { existsSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { ErrorFilter } from './common/error.filter';
import { JsonBodyInterceptor } from './common/json-body.interceptor';
import { log } from './common/log';
import { validationPipe } from './common/validation';
import { createOpenApi } from './openapi';
import { WEB_BUILD_DIR } from './paths';
import type { Settings } from './settings/settings';

/**
 * For a reply that comes before its request's body has. Closing on unread bytes
 * resets the connection, and a client that reads only once it has sent
 * everything would lose the reply. So only our side is closed.
 */
function discardRest(request: IncomingMessage): void {
  const { socket } = request.resume();
  socket.destroySoon = () => socket.end();
}

export function createAdapter(settings: Settings): FastifyAdapter {
  const adapter = new FastifyAdapter({
    trustProxy: settings.TRUST_PROXY_HOPS || false,
    forceCloseConnections: 'idle',
    // An overlong id is then refused by name, like any other bad field.
    routerOptions: { maxParamLength: 16_384 },
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      void reply.status(400).send({ code: 'invalid', message: error.message }),
    // An upload on one bar of signal is slow, but not silent.
    connectionTimeout: 2 * MINUTE_MS,
    requestTimeout: 30 * MINUTE_MS,
  });
  const fastify = adapter.getInstance();
  // Bodies stay unread until the access check has passed.
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('*', (_request, _body, done) => done(null));
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply
      .header('x-content-type-options', 'nosniff')
      .header('cache-control', 'no-store');
    done();
  });
  fastify.addHook('onSend', ({ raw }, _reply, payload, done) => {
    if (!raw.complete) discardRest(raw);
    done(null, payload);
  });
  fastify.addHook(
    'onResponse',
    ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
      // The route's pattern, not its address, which can hold a signature.
      log[status < 400 ? 'debug' : 'info'](
        {
          method,
          route: routeOptions.url,
          status,
          ms: Math.round(elapsedTime),
        },
        'Request',
      );
      done();
    },
  );
  return adapter;
}

export async function configureHttp(
  app: NestFastifyApplication,
): Promise<void> {
  // Tokens travel in a header, never in a cookie, so any origin may call.
  app.enableCors({
    methods: 'GET,HEAD,POST,PUT,PATCH,DELETE',
    exposedHeaders: 'retry-after',
    maxAge: 7200,
  });
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalInterceptors(new JsonBodyInterceptor());
  app.useGlobalPipes(validationPipe);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  if (existsSync(WEB_BUILD_DIR)) {
    await app.register(serveStatic, {
      root: WEB_BUILD_DIR,
      cacheControl: false,
      preCompressed: true,
      setHeaders: (reply, path) =>
        void reply.header(
          'cache-control',
          /[.-][0-9a-f]{32}\./.test(path)
            ? 'max-age=31536000, immutable'
            : 'no-cache',
        ),
    });
  }
  SwaggerModule.setup('api', app, () => createOpenApi(app));
}
