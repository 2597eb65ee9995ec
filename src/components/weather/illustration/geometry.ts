/** The illustration's shapes, in the units of its view box. */

export const WIDTH = 390;
export const HEIGHT = 500;
export const HORIZON_Y = 326;

const ROAD_SAMPLE_COUNT = 48;
const DASH_COUNT = 9;

/**
 * Returns the SVG path of a strip of the road. `startDepth` and `endDepth` run from 0 at the horizon to 1 at the
 * bottom edge; `left` and `right` run from -1 at the road's left edge to 1 at its right edge.
 */
function createRoadStrip(startDepth: number, endDepth: number, left: number, right: number): string {
  const stepCount = Math.ceil((endDepth - startDepth) * ROAD_SAMPLE_COUNT) + 1;
  const depths = Array.from(
    { length: stepCount + 1 },
    (_, index) => startDepth + ((endDepth - startDepth) * index) / stepCount,
  );
  const leftEdge = depths.map((depth) => projectRoadPoint(depth, left));
  const rightEdge = depths.map((depth) => projectRoadPoint(depth, right)).reverse();
  return `M${[...leftEdge, ...rightEdge].join('L')}Z`;
}

function projectRoadPoint(depth: number, offset: number): string {
  const centerX = WIDTH / 2 + 46 * Math.sin(depth ** 0.8 * 6) * (1 - depth);
  const halfWidth = 3 + 215 * depth ** 1.25;
  const y = HORIZON_Y + depth * (HEIGHT - HORIZON_Y);
  return `${(centerX + offset * halfWidth).toFixed(1)} ${y.toFixed(1)}`;
}

export const ROAD_PATH = createRoadStrip(0, 1, -1, 1);

export const ROAD_EDGES_PATH = createRoadStrip(0, 1, -0.94, -0.91) + createRoadStrip(0, 1, 0.91, 0.94);

export const CENTER_LINE_PATH = Array.from({ length: DASH_COUNT }, (_, index) =>
  createRoadStrip(((index + 0.4) / DASH_COUNT) ** 2, ((index + 1) / DASH_COUNT) ** 2, -0.04, 0.04),
).join('');

export const FAR_HILLS_PATH =
  'M0 290C22 274 40 266 60 274S98 298 126 305 170 320 200 320 250 308 280 294 322 262 348 266 378 280 390 284V500H0Z';

export const MIDDLE_HILLS_PATH = 'M0 312C40 296 76 302 112 314S170 326 200 326 262 322 300 310 366 298 390 304V500H0Z';

export const NEAR_HILLS_PATH = 'M0 352C60 338 130 326 195 326S330 334 390 354V500H0Z';

function createTree([x, baseY, height]: [number, number, number]): string {
  const tiers = [0, 1, 2].map((tier) => {
    const halfWidth = height * (0.26 - tier * 0.055);
    const y = baseY - height * (0.08 + tier * 0.23);
    return `M${x - halfWidth} ${y}L${x} ${y - height * 0.46}L${x + halfWidth} ${y}Z`;
  });
  return `M${x - 1} ${baseY}v${-height / 5}h2V${baseY}Z${tiers.join('')}`;
}

const TREES: [x: number, baseY: number, height: number][] = [
  [22, 366, 62],
  [52, 354, 44],
  [76, 344, 30],
  [112, 335, 17],
  [296, 337, 19],
  [338, 350, 36],
  [368, 364, 56],
];

export const TREES_PATH = TREES.map(createTree).join('');

interface ScatterPoint {
  x: number;
  y: number;
  /** 0 to 1; larger points look nearer. */
  scale: number;
}

/** Returns `count` evenly scattered points above `maxY`, from a low-discrepancy sequence. */
export function scatterPoints(count: number, maxY: number): ScatterPoint[] {
  return Array.from({ length: count }, (_, index) => ({
    x: ((index * 0.754878 + Math.sin(index ** 2) * 0.04 + 1) % 1) * WIDTH,
    y: ((index * 0.56984 + 0.5) % 1) * maxY,
    scale: (index * 0.618034) % 1,
  }));
}
