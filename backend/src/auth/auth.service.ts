import {
  type Credentials,
  type LoginReply,
  normalizeEmail,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { PasswordCheck } from '../users/password-check';
import { UserEntity } from '../users/user.entity';
import { DeviceKeys } from './device-keys';
import { SignInThrottle } from './sign-in-throttle';
import { TokensService } from './tokens.service';

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly tokens: TokensService,
    private readonly passwords: PasswordCheck,
    private readonly throttle: SignInThrottle,
    private readonly deviceKeys: DeviceKeys,
  ) {}

  async signIn(credentials: Credentials, address: string): Promise<LoginReply> {
    const email = normalizeEmail(credentials.email);
    const user = await this.db.em.findOne(UserEntity, { email, isDemo: false });
    const deviceId = this.deviceKeys.deviceOf(user, credentials.deviceKey);
    if (!deviceId) this.passwords.requireRoom();
    const passed = await this.throttle.attempt(
      { email, address, deviceId },
      () => this.passwords.passes(credentials.password, user),
    );
    if (!user || !passed)
      throw new ApiError('wrong_credentials', 'Wrong email or password');
    return {
      ...this.tokens.issue(user),
      deviceKey: this.deviceKeys.issue(user, deviceId),
    };
  }
}
