import { IntegerField } from '../common/fields';

export class LiveSettings {
  /** On each process. High, because every demo visitor is the same user. */
  @IntegerField(1, 100_000) LIVE_STREAMS_PER_USER: number = 2_500;
}
