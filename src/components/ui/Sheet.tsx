import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';
import { useHardwareBack } from '@/lib/hooks/useHardwareBack';

import { SHEET_HANDLE_HEIGHT, SheetHandle } from './SheetHandle';

const ESTIMATED_HEADER_HEIGHT = 58;

interface SheetProps {
  children: ReactNode;
  /** Stays above the scrolling content, and is all that shows when the user lowers the sheet. */
  collapsibleHeader?: ReactElement;
  /** Moves a sheet with a `collapsibleHeader` when it changes. Keep it current with `onCollapsedChange`. */
  isCollapsed?: boolean;
  onCollapsedChange?: (isCollapsed: boolean) => void;
  /** The largest fraction of its parent's height that the sheet covers. */
  maxHeightRatio?: number;
  /** Dims what is behind the sheet; a tap there closes it. */
  hasBackdrop?: boolean;
  /** Set when the sheet reaches the bottom of the display, with no tab bar under it. */
  hasBottomInset?: boolean;
  /** Called after a swipe down or Android's Back. Without it, both only lower the sheet. */
  onClose?: () => void;
  /** Replaces the default handling of Android's Back. */
  onBack?: () => void;
  /** Receives the height that the sheet rests at or is moving to, and 0 when it unmounts. */
  onHeightChange?: (height: number) => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** The library's own background is a screen reader element as large as the sheet, with no action. */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

/** A draggable, scrolling sheet over its parent, as tall as its content. It is open while it is mounted. */
export function Sheet({
  children,
  collapsibleHeader,
  isCollapsed = false,
  onCollapsedChange,
  maxHeightRatio = 1,
  hasBackdrop = false,
  hasBottomInset = false,
  onClose,
  onBack,
  onHeightChange,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [contentHeight, setContentHeight] = useState(0);
  const collapsedSnapPoints = useMemo(() => [SHEET_HANDLE_HEIGHT + headerHeight], [headerHeight]);
  // The library adds the content's height as the last snap point.
  const requestedIndex = collapsibleHeader && !isCollapsed ? 1 : 0;
  const [snapIndex, setSnapIndex] = useState<number>(requestedIndex);

  const collapseSheet = (): void => sheetRef.current?.collapse();
  useHardwareBack(onBack ?? onClose ?? (snapIndex > 0 ? collapseSheet : undefined));

  // The library's callbacks do not report a change in the content's height, so the height is derived here.
  const maxHeight = Math.min(containerHeight * maxHeightRatio, containerHeight - insets.top - spacing.sm);
  const showsOnlyHeader = collapsibleHeader !== undefined && snapIndex === 0;
  const height = Math.min(maxHeight, SHEET_HANDLE_HEIGHT + (showsOnlyHeader ? headerHeight : contentHeight));
  const reportHeight = useEffectEvent((value: number) => onHeightChange?.(value));
  useEffect(() => {
    reportHeight(height);
    return () => reportHeight(0);
  }, [height]);

  // A hidden screen is laid out at height 0, which each measurement ignores.
  return (
    <View
      style={styles.container}
      onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height || containerHeight)}
    >
      <BottomSheet
        ref={sheetRef}
        // The default merges the whole sheet into one element for VoiceOver.
        accessible={false}
        index={requestedIndex}
        snapPoints={collapsibleHeader && collapsedSnapPoints}
        maxDynamicContentSize={maxHeight}
        enablePanDownToClose={onClose !== undefined}
        backdropComponent={hasBackdrop ? Backdrop : undefined}
        backgroundComponent={Background}
        handleComponent={SheetHandle}
        onClose={onClose}
        onAnimate={(_fromIndex, toIndex) => setSnapIndex(toIndex)}
        onChange={(index) => {
          setSnapIndex(index);
          onCollapsedChange?.(index === 0);
        }}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          stickyHeaderIndices={collapsibleHeader && [0]}
          onContentSizeChange={(_width: number, newHeight: number) => setContentHeight(newHeight || contentHeight)}
        >
          {collapsibleHeader && (
            <View
              style={styles.header}
              onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height || headerHeight)}
            >
              {collapsibleHeader}
            </View>
          )}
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
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
