import { Module } from '@nestjs/common';
import { provideSettings } from '../settings/read-settings';
import { MapSettings } from './map-settings';
import { MapsController } from './maps.controller';
import { MapsService } from './maps.service';
import { TileCache } from './tile-cache';
import { TileSources } from './tile-sources';
import { TileUpstream } from './tile-upstream';

@Module({
  controllers: [MapsController],
  providers: [
    provideSettings(MapSettings),
    MapsService,
    TileCache,
    TileSources,
    TileUpstream,
  ],
})
export class MapsModule {}
