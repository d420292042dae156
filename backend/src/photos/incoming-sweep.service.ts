import { HOUR_MS } from '@event-photo-sales/contract';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Clock } from '../common/clock';
import { Jobs } from '../jobs/jobs';
import { Settings } from '../settings/settings';
import { incomingFolder } from './receive-body';

/** Deletes the half-received bodies that a killed process left. */
@Injectable()
export class IncomingSweepService implements OnApplicationBootstrap {
  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.define('sweep-incoming', { cron: '17 * * * *' }, () => this.sweep());
  }

  onApplicationBootstrap(): Promise<void> {
    return this.sweep();
  }

  /** By age, since another process may be receiving into the same folder. No request lasts an hour. */
  async sweep(): Promise<void> {
    const folder = incomingFolder(this.settings.DATA_DIR);
    await mkdir(folder, { recursive: true });
    for (const name of await readdir(folder)) {
      const path = join(folder, name);
      const found = await stat(path).catch(() => undefined);
      if (found?.isFile() && found.mtimeMs < this.clock.now() - HOUR_MS)
        await rm(path, { force: true });
    }
  }
}
