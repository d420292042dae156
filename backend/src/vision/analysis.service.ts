import type { PhotoAnalysis } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import { ApiError, unavailable } from '../common/api-error';
import { logFailure } from '../common/log';
import { inspect } from '../photos/prepare-jpeg';
import { receiveBody } from '../photos/receive-body';
import { Settings } from '../settings/settings';
import { ModelProcess, UndecodableImage } from './model-process';

const MOST_WAITING = 16;

@Injectable()
export class AnalysisService {
  private waiting = 0;

  constructor(
    private readonly models: ModelProcess,
    private readonly settings: Settings,
  ) {}

  analyse(body: IncomingMessage): Promise<PhotoAnalysis> {
    return receiveBody(body, this.settings.DATA_DIR, async (path) => {
      await inspect(path);
      if (this.waiting >= MOST_WAITING)
        throw new ApiError(
          'too_many_requests',
          `${MOST_WAITING} photos already wait for analysis`,
          5,
        );
      this.waiting++;
      try {
        return await this.models.run('analysis', path);
      } catch (error) {
        if (error instanceof UndecodableImage)
          throw new ApiError(
            'unreadable_image',
            'The JPEG is cut off or damaged',
          );
        logFailure('An analysis failed', error);
        throw unavailable('The photo cannot be analysed now');
      } finally {
        this.waiting--;
      }
    });
  }
}
