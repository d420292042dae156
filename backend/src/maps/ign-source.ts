import type { TileSource } from './tile-source';

/** France's national mapping agency. It has no tiles of the Pacific territories. */
export function ignSource(address: string): TileSource {
  const base = address.replace(/\/$/, '');
  const wmts = (layer: string, format: string) => ({
    url: `${base}/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&LAYER=${layer}&STYLE=normal&FORMAT=${format}&TILEMATRIXSET=PM_0_19&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}`,
    maxZoom: 19,
  });
  return {
    id: 'ign',
    credit: '© IGN – Géoplateforme',
    countries: ['FR', 'GP', 'MQ', 'GF', 'RE', 'YT', 'PM', 'BL', 'MF'],
    standard: wmts('GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2', 'image/png'),
    aerial: wmts('ORTHOIMAGERY.ORTHOPHOTOS', 'image/jpeg'),
    // IGN's elevation tiles are on a latitude-longitude grid. Its WMS reprojects them, at most 40 times a second.
    relief: {
      url: `${base}/wms-r/wms?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=ELEVATION.ELEVATIONGRIDCOVERAGE.HIGHRES&STYLES=&FORMAT=image/x-bil;bits=32&CRS=EPSG:3857&BBOX={bbox}&WIDTH=256&HEIGHT=256`,
      maxZoom: 13,
      requestsPerSecond: 20,
      encoding: 'float32',
    },
  };
}
