import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

interface RadarScrubberProps {
  frameCount: number;
  frameIndex: number;
  /** Read by screen readers. */
  valueText: string;
  onChange: (frameIndex: number) => void;
  /** Shown above the track, inside the touch target. */
  children: ReactNode;
}

/** A track with one segment for each frame, which can be tapped or dragged. */
export function RadarScrubber({
  frameCount,
  frameIndex,
  valueText,
  onChange,
  children,
}: RadarScrubberProps): ReactElement {
  const trackRef = useRef({ pageX: 0, width: 1 });
  const selectIndex = (index: number): void => onChange(Math.max(0, Math.min(frameCount - 1, index)));

  function selectTouchedFrame({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, width } = trackRef.current;
    selectIndex(Math.floor(((nativeEvent.pageX - pageX) / width) * frameCount));
  }

  return (
    <View
      accessible
      // VoiceOver does not offer its adjust gestures for `role="slider"`.
      accessibilityRole="adjustable"
      aria-label="Radar time"
      aria-valuemin={1}
      aria-valuemax={frameCount}
      aria-valuenow={frameIndex + 1}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(frameIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => (trackRef.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // On Android `locationX` is relative to whichever view is under the finger, so only its first value is used.
        trackRef.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
        selectTouchedFrame(event);
      }}
      onResponderMove={selectTouchedFrame}
      style={styles.target}
    >
      {children}
      <View style={styles.track}>
        {Array.from({ length: frameCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= frameIndex && styles.playedSegment]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, justifyContent: 'center', gap: 6, minHeight: sizes.touchTarget, pointerEvents: 'box-only' },
  track: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
  playedSegment: { backgroundColor: colors.accent },
});
