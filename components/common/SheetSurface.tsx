import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "@/context/ServicesContext";
import { useThemedStyles } from "@/context/ThemeContext";
import { useModalBehavior } from "@/hooks/useModalBehavior";
import { defineStyles, radii, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";

export const SHEET_ANIMATION = { duration: 220 };

const BACKDROP_OPACITY = 0.55;

export interface SheetSurfaceProps {
  isOpen: boolean;
  title: string;
  /** The user asked to close the sheet. The parent responds by setting `isOpen` to false. */
  onClose: () => void;
  headerAccessory?: ReactNode;
  /** If false, the screen behind the sheet stays undimmed and takes touches. */
  hasBackdrop?: boolean;
  children: ReactNode;
}

export function SheetSurface({
  isOpen,
  title,
  onClose,
  headerAccessory,
  hasBackdrop = true,
  children,
}: SheetSurfaceProps): ReactElement {
  const { accessibility } = useServices();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<View>(null);
  const backdropOpacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));
  const { isFrontmost } = useModalBehavior(requestClose);

  useEffect(() => {
    Keyboard.dismiss();
    backdropOpacity.set(withTiming(isOpen ? BACKDROP_OPACITY : 0, SHEET_ANIMATION));
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [backdropOpacity, isOpen]);

  function requestClose(): void {
    if (isOpen) {
      onClose();
    }
  }

  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) {
      accessibility.focus(titleRef.current);
    }
  }

  return (
    <View
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-modal={isFrontmost}
      aria-hidden={!isFrontmost}
      accessibilityViewIsModal={isFrontmost}
      onAccessibilityEscape={requestClose}
      style={styles.container}
    >
      {hasBackdrop && (
        <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
          <Pressable tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
        </Animated.View>
      )}
      <BottomSheet
        ref={sheetRef}
        // By default the library merges the content into one element with an English label.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        animationConfigs={SHEET_ANIMATION}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.md}
        onChange={focusTitle}
        onClose={requestClose}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.header}>
            <View ref={titleRef} accessible tabIndex={-1} role="heading" style={styles.title}>
              <AppText variant="sheetTitle">{title}</AppText>
            </View>
            {headerAccessory}
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.handle} />;
}

const createStyles = defineStyles(({ colors, isLargeText }) => ({
  container: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  background: {
    marginHorizontal: -sizes.border,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: `0 -6px 24px ${colors.shadow}`,
    pointerEvents: "none",
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: 12,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: isLargeText ? spacing.md : spacing.lg },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
