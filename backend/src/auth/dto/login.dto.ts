import type { Credentials } from '@event-photo-sales/contract';
import { TextField } from '../../common/fields';

export class LoginDto implements Credentials {
  @TextField(320) email!: string;
  @TextField(1024) password!: string;
}
