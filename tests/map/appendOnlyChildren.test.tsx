import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';

import { AppendOnlyChildren } from '@/components/map/native/AppendOnlyChildren';

const recordMount = jest.fn();

function Overlay({ name }: { name: string; zIndex: number }) {
  useEffect(() => void recordMount(name), [name]);
  return <Text>{name}</Text>;
}

/** Each argument maps overlay names to their `zIndex`. Returns the final order and what the update mounted. */
function updateOverlays(before: Record<string, number>, after: Record<string, number>) {
  const createElement = (zIndexes: Record<string, number>) => (
    <AppendOnlyChildren
      overlays={Object.entries(zIndexes).map(([name, zIndex]) => (
        <Overlay key={name} name={name} zIndex={zIndex} />
      ))}
    />
  );
  render(createElement(before));
  recordMount.mockClear();
  screen.rerender(createElement(after));
  return { order: screen.getAllByText(/./).map((text) => text.props.children), mounted: recordMount.mock.calls.flat() };
}

test('appends a new overlay wherever it is listed', () => {
  expect(updateOverlays({ a: 0, b: 0 }, { c: 0, b: 0, a: 0 })).toEqual({ order: ['a', 'b', 'c'], mounted: ['c'] });
});

test('mounts a higher overlay again after a new lower one', () => {
  expect(updateOverlays({ a: 0, b: 1 }, { a: 0, b: 1, c: 0 })).toEqual({ order: ['a', 'c', 'b'], mounted: ['c', 'b'] });
});

test('mounts nothing when an overlay is removed', () => {
  expect(updateOverlays({ a: 0, b: 0, c: 1 }, { b: 0, c: 1 })).toEqual({ order: ['b', 'c'], mounted: [] });
});
