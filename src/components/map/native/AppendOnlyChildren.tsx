import { Fragment, useState, type ReactElement } from 'react';

/** A map child with a key. */
export type Overlay = ReactElement<{ zIndex?: number }>;

interface MountedOverlay {
  overlay: Overlay;
  /** Raised to mount the overlay again. */
  revision: number;
}

function getMountKey({ overlay, revision }: MountedOverlay): string {
  return `${overlay.key}#${revision}`;
}

/** Sorts `overlays` by `zIndex` and then by age, and remounts each one that follows a new one. */
function arrangeOverlays(mountedOverlays: MountedOverlay[], overlays: Overlay[]): MountedOverlay[] {
  const mountedIndexes = new Map(mountedOverlays.map(({ overlay }, index) => [overlay.key, index]));
  const getIndex = ({ key }: Overlay): number => mountedIndexes.get(key) ?? mountedOverlays.length;
  const sortedOverlays = [...overlays].sort(
    (first, second) => (first.props.zIndex ?? 0) - (second.props.zIndex ?? 0) || getIndex(first) - getIndex(second),
  );
  const firstNewIndex = sortedOverlays.findIndex(({ key }) => !mountedIndexes.has(key));

  return sortedOverlays.map((overlay, index) => {
    const revision = mountedOverlays[getIndex(overlay)]?.revision ?? 0;
    const followsNewOverlay = firstNewIndex >= 0 && index > firstNewIndex;
    return { overlay, revision: followsNewOverlay ? revision + 1 : revision };
  });
}

/**
 * Renders `overlays` so that the map only ever loses children or gains them at the end. On Android, react-native-maps
 * 1.27 overwrites the entry at an inserted child's index, and the overwritten overlay then never leaves the map.
 * The native order follows `zIndex`, because React Native sorts siblings by it.
 */
export function AppendOnlyChildren({ overlays }: { overlays: Overlay[] }): ReactElement[] {
  const [state, setState] = useState(() => ({ overlays, mountedOverlays: arrangeOverlays([], overlays) }));
  if (state.overlays !== overlays) {
    setState({ overlays, mountedOverlays: arrangeOverlays(state.mountedOverlays, overlays) });
  }
  return state.mountedOverlays.map((mounted) => <Fragment key={getMountKey(mounted)}>{mounted.overlay}</Fragment>);
}
