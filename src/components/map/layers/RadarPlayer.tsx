import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon, Pressable, Text } from '@/components/ui';
import { colors, maxFontScales, radii, sizes, spacing } from '@/constants/theme';
import type { RadarFrame } from '@/lib/api/generated';
import { formatClockTime } from '@/lib/formatting';
import { useIsForeground } from '@/lib/hooks/useIsForeground';
import { selectRadarFrame, useRadarFrameIndex } from '@/lib/stores/radarPlayback';

import { RadarLegend } from './RadarLegend';
import { RadarScrubber } from './RadarScrubber';

const FRAME_DURATION_MS = 800;
const NEWEST_FRAME_DURATION_MS = 2400;

interface RadarPlayerProps {
  /** Oldest first; not empty. */
  frames: RadarFrame[];
  caption: string;
  isStale: boolean;
}

export function RadarPlayer({ frames, caption, isStale }: RadarPlayerProps): ReactElement {
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const isFocused = useIsFocused();
  const isAdvancing = useIsForeground() && isFocused && isPlaying;
  const frameIndex = useRadarFrameIndex(frames);
  const frameTime = formatClockTime(frames[frameIndex].observedAt);

  useEffect(() => {
    if (!isAdvancing) return;
    const nextIndex = (frameIndex + 1) % frames.length;
    const durationMs = nextIndex === 0 ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS;
    const timer = setTimeout(() => selectRadarFrame(frames[nextIndex].id), durationMs);
    return () => clearTimeout(timer);
  }, [frames, frameIndex, isAdvancing]);

  useEffect(() => () => selectRadarFrame(null), []);

  return (
    <View style={styles.player}>
      <View style={styles.controls}>
        <Pressable
          aria-label={isPlaying ? 'Pause radar' : 'Play radar'}
          onPress={() => setIsPlaying(!isPlaying)}
          style={styles.playButton}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size={24} color={colors.onAccent} />
        </Pressable>
        <RadarScrubber
          frameCount={frames.length}
          frameIndex={frameIndex}
          valueText={`${frameTime}. ${caption}`}
          onChange={(index) => {
            setIsPlaying(false);
            selectRadarFrame(frames[index].id);
          }}
        >
          <View style={styles.labels}>
            <Text weight="semiBold" maxFontSizeMultiplier={maxFontScales.compact} style={styles.time}>
              {frameTime}
            </Text>
            <Text
              variant="caption"
              color={isStale ? colors.caution : colors.textSecondary}
              align="right"
              maxFontSizeMultiplier={maxFontScales.compact}
              style={styles.caption}
            >
              {caption}
            </Text>
          </View>
        </RadarScrubber>
      </View>
      <RadarLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm, padding: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  playButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
  caption: { flex: 1 },
});
