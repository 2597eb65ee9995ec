import { buildCounties, buildUsOutline } from './boundaries';
import { formatTsv, writeOutputFile } from './files';
import { buildRegionRow } from './regions';
import { buildTownRow, readTowns } from './towns';

// The server tests points, so it needs the border to 50 m. The app tests whole viewports.
const serverOutline = buildUsOutline({ toleranceDeg: 0.0005, decimalCount: 4 });
const appOutline = buildUsOutline({ toleranceDeg: 0.005, decimalCount: 3 });

writeOutputFile('server/data/us-outline.json.gz', JSON.stringify(serverOutline));
writeOutputFile('assets/data/us-outline.json', JSON.stringify(appOutline));
writeOutputFile('server/data/counties.json.gz', JSON.stringify(buildCounties()));

const towns = readTowns();
const regionCodes = [...new Set(towns.map((town) => town.regionCode))].sort();

writeOutputFile('server/data/towns.tsv.gz', formatTsv(towns.map(buildTownRow)));
writeOutputFile('server/data/regions.tsv.gz', formatTsv(regionCodes.map(buildRegionRow)));
