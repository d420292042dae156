import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { provideSettings } from '../settings/read-settings';
import { MapSettings } from './map-settings';
import { MapsController } from './maps.controller';
import { MapsRepository } from './maps.repository';
import { MapsService } from './maps.service';
import { TileCache } from './tile-cache';
import { TileSources } from './tile-sources';
import { TileUpstream } from './tile-upstream';

@Module({
  imports: [AccessModule],
  controllers: [MapsController],
  providers: [
    provideSettings(MapSettings),
    MapsRepository,
    MapsService,
    TileCache,
    TileSources,
    TileUpstream,
  ],
})
export class MapsModule {}
