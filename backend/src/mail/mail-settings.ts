import { isEmail } from 'class-validator';
import { stringField } from '../common/fields';

const SmtpUrlField = stringField(
  'an smtp:// or smtps:// address',
  (text) => /^smtps?:\/\/[^/?#]/.test(text) && URL.canParse(text),
  {},
);
const SenderField = stringField(
  'an email address, alone or as Name <address>',
  (text) => isEmail(text, { allow_display_name: true, require_tld: false }),
  {},
);

export class MailSettings {
  @SmtpUrlField({ optional: true }) SMTP_URL?: string;
  @SenderField({ optional: true }) MAIL_FROM?: string;
}
