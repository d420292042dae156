import { type Locale, LOCALES } from '@event-photo-sales/contract';
import {
  ChoiceField,
  EmailField,
  patternField,
  TextField,
} from '../../common/fields';

const PasswordHashField = patternField(
  'a bcrypt or argon2 hash',
  /^\$(2[aby]\$\d\d\$[./A-Za-z0-9]{53}|argon2(id|i|d)\$[!-~]{20,300})$/,
);

export class PutUserDto {
  @EmailField() email!: string;
  @TextField(200) displayName!: string;
  @ChoiceField(LOCALES) locale!: Locale;
  @TextField(1024, { optional: true }) password?: string;
  @PasswordHashField({ optional: true }) passwordHash?: string;
}
