import {
  CREDENTIAL_LENGTH,
  type Locale,
  LOCALES,
} from '@event-photo-sales/contract';
import {
  ChoiceField,
  EmailField,
  stringField,
  TextField,
} from '../../common/fields';
import { IMPORTABLE_HASH, isImportableHash } from '../passwords';

const PasswordHashField = stringField(IMPORTABLE_HASH, isImportableHash, {});

export class PutUserDto {
  @EmailField() email!: string;
  @TextField(200) displayName!: string;
  @ChoiceField(LOCALES) locale!: Locale;
  @TextField(CREDENTIAL_LENGTH.password, { optional: true }) password?: string;
  @PasswordHashField({ optional: true }) passwordHash?: string;
}
