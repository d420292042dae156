import { patternField, UrlField } from '../common/fields';

const SecretField = patternField(
  'a base64 secret, with or without whsec_',
  /^(whsec_)?[A-Za-z0-9+/]{16,}={0,2}$/,
);

export class WebhookSettings {
  @UrlField({ optional: true }) WEBHOOK_URL?: string;
  @SecretField({ optional: true }) WEBHOOK_SECRET?: string;
}
