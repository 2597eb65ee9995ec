import { measureDistanceM } from '@/lib/geo';
import { getMetersPerPoint } from '@/lib/map/camera';
import { createCellMarkers, createCellPolygon } from '@/lib/map/roadCellShapes';

import { createRoadCell } from './fixtures';

test('stacks a label for each condition of a cell, most serious on top', () => {
  const [icyLabel, foggyLabel] = createCellMarkers([createRoadCell({ conditions: ['icy', 'foggy'] })], 12, null);

  expect([icyLabel.image, foggyLabel.image]).toEqual(['road-icy', 'road-foggy']);
  expect(icyLabel.lat).toBeGreaterThan(foggyLabel.lat);
});

test('keeps the most serious labels of every cell in a widespread storm', () => {
  const cells = Array.from({ length: 30 }, () => createRoadCell({ conditions: ['icy', 'snowy', 'foggy', 'windy'] }));

  const images = createCellMarkers(cells, 12, null).map(({ image }) => image);

  expect(images).toEqual(cells.flatMap(() => ['road-icy', 'road-snowy']));
});

test('labels a cell without a forecast, but not one with nothing expected', () => {
  const markers = createCellMarkers([createRoadCell(), createRoadCell({ hasForecast: false })], 12, null);

  expect(markers.map(({ image }) => image)).toEqual(['road-unknown']);
});

test('tints a hazard, nothing expected and no forecast differently', () => {
  const cells = [createRoadCell({ conditions: ['icy'] }), createRoadCell(), createRoadCell({ hasForecast: false })];

  expect(new Set(cells.map((cell) => createCellPolygon(cell).fillColor)).size).toBe(3);
});

test("moves a label off the device's position", () => {
  const cell = createRoadCell({ conditions: ['icy'] });

  const [label] = createCellMarkers([cell], 12, cell);

  expect(measureDistanceM(label, cell) / getMetersPerPoint({ center: cell, zoom: 12 })).toBeGreaterThan(30);
});
