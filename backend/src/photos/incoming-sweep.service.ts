import { HOUR_MS } from '@event-photo-sales/contract';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Clock } from '../common/clock';
import { makeFolder } from '../common/write-durably';
import { Jobs } from '../jobs/jobs';
import { Settings } from '../settings/settings';
import { draftsFolder } from './photo-files';
import { incomingFolder } from './receive-body';

/** Deletes the half-received bodies and half-written photos that a killed process left, and retired photos. */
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

  async sweep(): Promise<void> {
    await this.sweepFolder(incomingFolder(this.settings.DATA_DIR));
    await this.sweepFolder(draftsFolder(this.settings.DATA_DIR));
  }

  /** By age, since another process may be writing into the same folder. No request lasts an hour. */
  private async sweepFolder(folder: string): Promise<void> {
    await makeFolder(folder);
    for (const name of await readdir(folder)) {
      const path = join(folder, name);
      const found = await stat(path).catch(() => undefined);
      if (found?.isFile() && found.mtimeMs < this.clock.now() - HOUR_MS)
        await rm(path, { force: true });
    }
  }
}
