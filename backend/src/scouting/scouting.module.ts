import { Module } from '@nestjs/common';
import { CoursesService } from './courses.service';
import { LocationsService } from './locations.service';
import { PlanChanges } from './plan-changes';
import { PlanReader } from './plan-reader';
import { RunnerPositionsService } from './runner-positions.service';
import { ScoutingController } from './scouting.controller';
import { SpotStore } from './spot-store';
import { SpotsService } from './spots.service';
import { StreetPhotoFileController } from './street-photo-file.controller';
import { StreetPhotosService } from './street-photos.service';
import { WebsiteScoutingController } from './website-scouting.controller';

@Module({
  controllers: [
    ScoutingController,
    StreetPhotoFileController,
    WebsiteScoutingController,
  ],
  providers: [
    CoursesService,
    LocationsService,
    PlanChanges,
    PlanReader,
    RunnerPositionsService,
    SpotsService,
    SpotStore,
    StreetPhotosService,
  ],
  exports: [CoursesService, SpotStore],
})
export class ScoutingModule {}
