import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';
import { useHardwareBack } from '@/lib/hooks/useHardwareBack';

import { SheetHandle } from './SheetHandle';

interface SheetProps {
  children: ReactNode;
  /** Heights to rest at, lowest first. Without them the sheet fits its content. */
  snapPoints?: (number | string)[];
  /** Adds the content's height to `snapPoints`. */
  fitsContent?: boolean;
  initialIndex?: number;
  /** Dims what is behind the sheet; a tap there closes it. */
  hasBackdrop?: boolean;
  /** Set when the sheet reaches the bottom of the display, with no tab bar under it. */
  hasBottomInset?: boolean;
  /** Called after a swipe down or Android's Back. Without it, both only lower the sheet. */
  onClose?: () => void;
  /** Replaces the default handling of Android's Back. */
  onBack?: () => void;
  /** Receives the visible height whenever the sheet comes to rest, and 0 when it unmounts. */
  onHeightChange?: (height: number) => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** A draggable, scrolling sheet over its parent. It is open while it is mounted. */
export function Sheet({
  children,
  snapPoints,
  fitsContent = snapPoints === undefined,
  initialIndex = 0,
  hasBackdrop = false,
  hasBottomInset = false,
  onClose,
  onBack,
  onHeightChange,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const [snapIndex, setSnapIndex] = useState(initialIndex);

  const collapseSheet = (): void => sheetRef.current?.collapse();
  useHardwareBack(onBack ?? onClose ?? (snapIndex > 0 ? collapseSheet : undefined));

  const reportUnmount = useEffectEvent(() => onHeightChange?.(0));
  useEffect(() => () => reportUnmount(), []);

  return (
    <View style={styles.container} onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}>
      <BottomSheet
        ref={sheetRef}
        // The default merges the whole sheet into one element for VoiceOver.
        accessible={false}
        index={initialIndex}
        snapPoints={snapPoints}
        enableDynamicSizing={fitsContent}
        maxDynamicContentSize={containerHeight - insets.top - spacing.sm}
        enablePanDownToClose={onClose !== undefined}
        backdropComponent={hasBackdrop ? Backdrop : undefined}
        backgroundStyle={styles.background}
        handleComponent={SheetHandle}
        onClose={onClose}
        onChange={(index, position) => {
          setSnapIndex(index);
          onHeightChange?.(Math.max(0, containerHeight - position));
        }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
          <View style={[styles.content, { paddingBottom: spacing.lg + (hasBottomInset ? insets.bottom : 0) }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
