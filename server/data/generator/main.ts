import polyline from '@mapbox/polyline';

import { buildCounties, buildUsOutline } from './boundaries';
import { formatTsv, writeOutputFile } from './files';
import { buildRegionRow } from './regions';
import { buildTownRow, readTowns } from './towns';

const APP_DECIMAL_COUNT = 3;

// The server tests points, so it needs the border to 50 m. The app tests whole viewports.
const serverOutline = buildUsOutline({ toleranceDeg: 0.0005, decimalCount: 4 });
const appOutline = buildUsOutline({ toleranceDeg: 0.005, decimalCount: APP_DECIMAL_COUNT });
const encodedPolygons = appOutline.coordinates.map((rings) =>
  rings.map((ring) => polyline.encode(ring as [number, number][], APP_DECIMAL_COUNT)),
);

writeOutputFile('server/data/us-outline.json.gz', JSON.stringify(serverOutline));
writeOutputFile(
  'assets/data/us-outline.json',
  JSON.stringify({ precision: APP_DECIMAL_COUNT, polygons: encodedPolygons }),
);
writeOutputFile('server/data/counties.json.gz', JSON.stringify(buildCounties()));

const towns = readTowns();
const regionCodes = [...new Set(towns.map((town) => town.regionCode))].sort();

writeOutputFile('server/data/towns.tsv.gz', formatTsv(towns.map(buildTownRow)));
writeOutputFile('server/data/regions.tsv.gz', formatTsv(regionCodes.map(buildRegionRow)));
