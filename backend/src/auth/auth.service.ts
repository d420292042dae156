import {
  type Credentials,
  normalizeEmail,
  type Session,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { DEMO_USER_ID } from '../common/demo-ids';
import { Database } from '../database/database';
import { Settings } from '../settings/settings';
import { verifyPassword } from '../users/passwords';
import { UserEntity } from '../users/user.entity';
import { TokensService } from './tokens.service';

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly tokens: TokensService,
    private readonly settings: Settings,
  ) {}

  async signIn({ email, password }: Credentials): Promise<Session> {
    const user = await this.db.em.findOne(UserEntity, {
      email: normalizeEmail(email),
      isDemo: false,
    });
    if (
      !user?.passwordHash ||
      !(await verifyPassword(password, user.passwordHash))
    ) {
      throw new ApiError('wrong_credentials', 'Wrong email or password');
    }
    return this.tokens.issue(user);
  }

  async enterDemo(): Promise<Session> {
    const user =
      this.settings.DEMO &&
      (await this.db.em.findOne(UserEntity, DEMO_USER_ID));
    if (!user) throw new ApiError('demo_off', 'This server has no demo');
    return this.tokens.issue(user);
  }
}
