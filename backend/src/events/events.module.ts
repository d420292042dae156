import { Module } from '@nestjs/common';
import { MikroOrmModule } from '@mikro-orm/nestjs';
import { VisionModule } from '../vision/vision.module';
import { EventIntakeService } from './event-intake.service';
import { EventEntity } from './event.entity';
import { WebsiteEventsController } from './website-events.controller';

@Module({
  imports: [MikroOrmModule.forFeature([EventEntity]), VisionModule],
  controllers: [WebsiteEventsController],
  providers: [EventIntakeService],
  exports: [EventIntakeService],
})
export class EventsModule {}
