import { Injectable } from '@nestjs/common';
import { iso1A2Code } from '@rapideditor/country-coder';
import { plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';
import { readFileSync } from 'node:fs';
import { OperatorError } from '../common/operator-error';
import { describeFaults } from '../common/validation';
import { ignSource } from './ign-source';
import { MapSettings } from './map-settings';
import { type TileSource, TileSourcesFile } from './tile-source';

function readSources(path: string): TileSource[] {
  try {
    const file = plainToInstance(TileSourcesFile, {
      sources: JSON.parse(readFileSync(path, 'utf8')) as unknown,
    });
    const faults = describeFaults(validateSync(file));
    if (faults.length) throw new Error(faults.join('; '));
    return file.sources;
  } catch (error) {
    throw new OperatorError(
      `Bad setting: TILE_SOURCES_FILE: ${(error as Error).message}`,
    );
  }
}

/** The only servers that the API ever asks for tiles. */
@Injectable()
export class TileSources {
  private readonly all: TileSource[];

  constructor({ TILE_SOURCES_FILE, IGN_TILES, IGN_URL }: MapSettings) {
    this.all = [
      ...(TILE_SOURCES_FILE ? readSources(TILE_SOURCES_FILE) : []),
      ...(IGN_TILES ? [ignSource(IGN_URL)] : []),
    ];
    if (new Set(this.all.map(({ id }) => id)).size < this.all.length)
      throw new OperatorError(
        'Bad setting: TILE_SOURCES_FILE: each source needs an id of its own',
      );
  }

  named(id: string): TileSource | undefined {
    return this.all.find((source) => source.id === id);
  }

  /** The source whose countries hold the largest share of the places, if they hold any. */
  covering(
    places: [lat: number, lng: number][],
  ): { source: TileSource; share: number } | undefined {
    const countries = places.map(([lat, lng]) =>
      iso1A2Code([lng, lat], { level: 'territory' }),
    );
    return this.all
      .map((source) => ({
        source,
        share:
          countries.filter((code) => code && source.countries.includes(code))
            .length / places.length,
      }))
      .filter(({ share }) => share > 0)
      .sort((a, b) => b.share - a.share)[0];
  }
}
