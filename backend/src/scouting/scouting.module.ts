import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { EventsModule } from '../events/events.module';
import { LiveModule } from '../live/live.module';
import { PhotosModule } from '../photos/photos.module';
import { WebhooksModule } from '../webhooks/webhooks.module';
import { CourseEntity } from './course.entity';
import { CoursesService } from './courses.service';
import { LocationShareEntity } from './location-share.entity';
import { LocationsRepository } from './locations.repository';
import { LocationsService } from './locations.service';
import { PlanChanges } from './plan-changes';
import { PlanEditEntity } from './plan-edit.entity';
import { PlanReader } from './plan-reader';
import { PlanRepository } from './plan.repository';
import { RunnerPositionEntity } from './runner-position.entity';
import { RunnerPositionsRepository } from './runner-positions.repository';
import { RunnerPositionsService } from './runner-positions.service';
import { ScoutingController } from './scouting.controller';
import { SpotEntity } from './spot.entity';
import { SpotsService } from './spots.service';
import { StreetPhotoFileController } from './street-photo-file.controller';
import { StreetPhotoEntity } from './street-photo.entity';
import { StreetPhotosService } from './street-photos.service';
import { WebsiteScoutingController } from './website-scouting.controller';

@Module({
  imports: [
    MikroOrmModule.forFeature([
      CourseEntity,
      LocationShareEntity,
      PlanEditEntity,
      RunnerPositionEntity,
      SpotEntity,
      StreetPhotoEntity,
    ]),
    AccessModule,
    EventsModule,
    LiveModule,
    PhotosModule,
    WebhooksModule,
  ],
  controllers: [
    ScoutingController,
    StreetPhotoFileController,
    WebsiteScoutingController,
  ],
  providers: [
    CoursesService,
    LocationsRepository,
    LocationsService,
    PlanChanges,
    PlanReader,
    PlanRepository,
    RunnerPositionsRepository,
    RunnerPositionsService,
    SpotsService,
    StreetPhotosService,
  ],
  exports: [
    CoursesService,
    LocationsService,
    SpotsService,
    StreetPhotosService,
  ],
})
export class ScoutingModule {}
