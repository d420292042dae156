import type { ReliefEncoding } from '@event-photo-sales/contract';
import {
  ChoiceField,
  IntegerField,
  NestedField,
  patternField,
  stringField,
  TextField,
  WebsiteIdField,
} from '../common/fields';

export const MAX_ZOOM = 22;

const TemplateField = stringField(
  'an http or https address with {z}, {x} and {y}, or with {bbox}',
  (text) =>
    /^https?:\/\//.test(text) &&
    URL.canParse(text) &&
    (text.includes('{bbox}') ||
      ['{z}', '{x}', '{y}'].every((name) => text.includes(name))),
  {},
);
const CountryField = patternField('an ISO 3166 code, such as CH', /^[A-Z]{2}$/);

export class UpstreamLayer {
  @TemplateField() url!: string;
  @IntegerField(0, MAX_ZOOM) maxZoom!: number;
  @IntegerField(1, 1000, { optional: true }) requestsPerSecond?: number;
}

class UpstreamRelief extends UpstreamLayer {
  /** `float32` is 256 rows of 256 little-endian heights, from the north. */
  @ChoiceField(['terrarium', 'mapbox', 'float32'])
  encoding!: ReliefEncoding | 'float32';
}

/** A tile service, and the countries that it is used for. */
export class TileSource {
  @WebsiteIdField() id!: string;
  @TextField(200) credit!: string;
  @CountryField({ list: 300 }) countries!: string[];
  @NestedField(UpstreamLayer, { optional: true }) standard?: UpstreamLayer;
  @NestedField(UpstreamLayer, { optional: true }) aerial?: UpstreamLayer;
  @NestedField(UpstreamRelief, { optional: true }) relief?: UpstreamRelief;
}

export class TileSourcesFile {
  @NestedField(TileSource, { list: 50 }) sources!: TileSource[];
}
