import { Global, Module } from '@nestjs/common';
import { LiveLog } from './live-log';

@Global()
@Module({ providers: [LiveLog], exports: [LiveLog] })
export class LiveModule {}
