import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { setTimeout as sleep } from 'node:timers/promises';
import { exhaustMap, interval, Subject, Subscription, throttle } from 'rxjs';
import { logFailure } from '../common/log';
import { Settings } from '../settings/settings';
import { LiveHub } from './live-hub';
import { listenForCommits } from './live-listener';
import { LiveLog } from './live-log';
import { TICK_MS } from './live-stream';

/** Between two reads of the log, so that a rush of commits is read in batches. */
const REST_MS = 15;

const report = (error: unknown) => logFailure('Live delivery failed', error);

/** Drives the hub: on each commit, and on a beat that also picks up whatever a fault left behind. */
@Injectable()
export class LivePump implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly running = new Subscription();

  constructor(
    private readonly hub: LiveHub,
    private readonly log: LiveLog,
    private readonly settings: Settings,
  ) {}

  onApplicationBootstrap(): void {
    const commits = new Subject<void>();
    const onCommit = () => commits.next();
    const deliver = async () => {
      await this.hub.deliver().catch(report);
      await sleep(REST_MS);
    };
    this.running.add(
      commits.pipe(throttle(deliver, { trailing: true })).subscribe(),
    );
    this.running.add(
      interval(TICK_MS)
        .pipe(exhaustMap(() => this.hub.tick().catch(report)))
        .subscribe(),
    );
    this.log.on('committed', onCommit);
    const { DATABASE_URL } = this.settings;
    if (DATABASE_URL)
      this.running.add(listenForCommits(DATABASE_URL, onCommit));
  }

  onModuleDestroy(): Promise<void> {
    this.running.unsubscribe();
    return this.hub.stop();
  }
}
