import {
  CREDENTIAL_LENGTH,
  type Credentials,
} from '@event-photo-sales/contract';
import { TextField } from '../../common/fields';

export class LoginDto implements Credentials {
  @TextField(CREDENTIAL_LENGTH.email) email!: string;
  @TextField(CREDENTIAL_LENGTH.password) password!: string;
  @TextField(200, { optional: true }) deviceKey?: string;
}
