import { createCellMarkers, createCellPolygon } from '@/lib/map/roadCellShapes';

import { createRoadCell } from './fixtures';

test('stacks a label for each condition of a cell, most serious on top', () => {
  const [icyLabel, foggyLabel] = createCellMarkers([createRoadCell({ conditions: ['icy', 'foggy'] })], 12);

  expect([icyLabel.image, foggyLabel.image]).toEqual(['road-icy', 'road-foggy']);
  expect(icyLabel.lat).toBeGreaterThan(foggyLabel.lat);
});

test('keeps the most serious labels of every cell in a widespread storm', () => {
  const cells = Array.from({ length: 30 }, () => createRoadCell({ conditions: ['icy', 'snowy', 'foggy', 'windy'] }));

  const images = createCellMarkers(cells, 12).map(({ image }) => image);

  expect(images).toEqual(cells.flatMap(() => ['road-icy', 'road-snowy']));
});

test('labels a cell without a forecast, but not one with nothing expected', () => {
  const markers = createCellMarkers([createRoadCell(), createRoadCell({ hasForecast: false })], 12);

  expect(markers.map(({ image }) => image)).toEqual(['road-unknown']);
});

test('tints a hazard, nothing expected and no forecast differently', () => {
  const cells = [createRoadCell({ conditions: ['icy'] }), createRoadCell(), createRoadCell({ hasForecast: false })];

  expect(new Set(cells.map((cell) => createCellPolygon(cell).fillColor)).size).toBe(3);
});
