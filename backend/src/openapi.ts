import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  getSchemaPath,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger';
import { readFileSync } from 'node:fs';
import { SCHEMAS_FILE } from './paths';

interface Schema {
  description?: string;
  properties?: Record<string, Schema>;
}

/** What the build makes of the contract's types. */
interface Built {
  /** The name of each operation's schema. */
  replies: Record<string, string>;
  schemas: Record<string, Schema>;
}

const json = (schema: object) => ({ 'application/json': { schema } });
const jsonOf = (name: string) => json({ $ref: getSchemaPath(name) });

const SIGNATURE_HEADERS = ['id', 'timestamp', 'signature'].map((name) => ({
  name: `webhook-${name}`,
  in: 'header' as const,
  required: true,
  schema: { type: 'string' },
}));

function webhookOf(message: Schema, type: string, data: Schema) {
  const properties = { ...message.properties, type: { const: type }, data };
  return {
    description: data.description,
    parameters: SIGNATURE_HEADERS,
    requestBody: { required: true, content: json({ ...message, properties }) },
    responses: {
      '2XX': { description: 'Taken. After any other reply, it is sent again' },
    },
  };
}

/** Requests come from the DTOs; replies and webhooks, from the contract's types. */
export function createOpenApi(app: INestApplication): OpenAPIObject {
  const built = JSON.parse(readFileSync(SCHEMAS_FILE, 'utf8')) as Built;
  const { WebhookData, WebhookMessage, ...schemas } = built.schemas;
  const config = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Event Photo Sales')
    .addBearerAuth(
      { type: 'http', description: 'The token from /auth/login or /auth/demo' },
      'app',
    )
    .addBearerAuth(
      { type: 'http', description: 'WEBSITE_KEY', bearerFormat: 'key' },
      'website',
    )
    .build();
  const document = SwaggerModule.createDocument(app, {
    ...config,
    components: { ...config.components, schemas },
    webhooks: Object.fromEntries(
      Object.entries(WebhookData!.properties!).map(([type, data]) => [
        type,
        { post: webhookOf(WebhookMessage!, type, data) },
      ]),
    ),
  });
  for (const path of Object.values(document.paths)) {
    for (const method of ['get', 'post', 'put', 'patch', 'delete'] as const) {
      if (!path[method]) continue;
      const { operationId, responses } = path[method];
      const name = built.replies[operationId!];
      if (name)
        responses[Object.keys(responses)[0]!] = {
          description: schemas[name]!.description ?? '',
          content: jsonOf(name),
        };
      responses.default = {
        description: 'A refusal or a failure',
        content: jsonOf('ErrorReply'),
      };
    }
  }
  return document;
}
