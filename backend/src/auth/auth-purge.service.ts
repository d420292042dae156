import { Injectable } from '@nestjs/common';
import { Jobs } from '../jobs/jobs';
import { SignInThrottle } from './sign-in-throttle';
import { TokensService } from './tokens.service';

@Injectable()
export class AuthPurgeService {
  constructor(
    jobs: Jobs,
    private readonly throttle: SignInThrottle,
    private readonly tokens: TokensService,
  ) {
    jobs.define('purge-sign-ins', { cron: '17 * * * *' }, () => this.purge());
  }

  async purge(): Promise<void> {
    await this.throttle.purge();
    await this.tokens.purge();
  }
}
