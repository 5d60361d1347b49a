import { useRef, type ReactElement, type ReactNode } from "react";
import { I18nManager, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/components/common/Icon";
import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, spacing } from "@/theme";

interface SwipeToDeleteProps {
  /** Called when a swipe is released past its threshold. The row then returns to its position. */
  onDelete: () => void;
  /** Reports true from the start of a drag until the row is back in its position. */
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

export function SwipeToDelete({
  onDelete,
  onSwipingChange,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { isRtl } = useTheme();
  const styles = useThemedStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderAction(): ReactElement {
    return (
      <View aria-hidden style={styles.actionArea}>
        <View style={styles.action}>
          <Icon name="trash-outline" size={28} color="onBrandFill" />
        </View>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={isRtl ? renderAction : undefined}
      renderRightActions={isRtl ? undefined : renderAction}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => onSwipingChange(false)}
      // The library positions its actions by the system's direction, which can differ from ours.
      containerStyle={{ direction: I18nManager.isRTL ? "rtl" : "ltr" }}
      childrenContainerStyle={{ direction: isRtl ? "rtl" : "ltr" }}
    >
      {children}
    </Swipeable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  actionArea: {
    width: 104,
    paddingHorizontal: spacing.sm,
  },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.lg,
    backgroundColor: colors.brandFill,
  },
}));
