import { formatBoundingBox, getBoundingBoxAround, roundCoordinate, type BoundingBox, type Coordinate } from '@/lib/geo';

/** Widest first. Each box is centred on a grid point, so it reveals only that point and seldom changes. */
const VIEWPORT_SIZES = [
  { gridStepDeg: 0.1, radiusM: 20_000 },
  { gridStepDeg: 0.04, radiusM: 7000 },
  { gridStepDeg: 0.01, radiusM: 2600 },
];

export const DRIVE_GRID_STEP_DEG = 0.01;

export function getDriveViewports(position: Coordinate): BoundingBox[] {
  return VIEWPORT_SIZES.map(({ gridStepDeg, radiusM }) =>
    getBoundingBoxAround(roundCoordinate(position, gridStepDeg), radiusM),
  );
}

/** Returns the widest of `viewports` whose `bbox` parameter is not in `cappedParameters`, else the narrowest. */
export function selectDriveViewport(viewports: BoundingBox[], cappedParameters: string[]): BoundingBox | null {
  return viewports.find((bbox) => !cappedParameters.includes(formatBoundingBox(bbox))) ?? viewports.at(-1) ?? null;
}
