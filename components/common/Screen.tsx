import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { selectHasOpenSheet, useSheetStore } from "@/stores/sheetStore";
import { defineStyles, sizes, spacing } from "@/theme";

import { Button } from "./Button";

interface ScreenProps {
  /** Shows the back row. */
  onBack?: () => void;
  /** A control at the end of the back row. */
  headerAction?: ReactNode;
  /** Buttons pinned to the bottom. At large text sizes they scroll with the content. */
  footer?: ReactNode;
  /** A toolbar pinned to the bottom, on the card colour. */
  bottomBar?: ReactNode;
  /** If false, `children` get no padding and must handle their own overflow. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  onBack,
  headerAction,
  footer,
  bottomBar,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isBehindSheet = useSheetStore(selectHasOpenSheet);
  const bottomInset = { paddingBottom: insets.bottom + spacing.md };
  const isFooterPinned = Boolean(footer) && !(isLargeText && isScrollable);

  return (
    <View
      // A flattened view would be rebuilt natively each time `aria-hidden` changes.
      collapsable={false}
      aria-hidden={isBehindSheet}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {onBack && (
        <View style={styles.backRow}>
          <Button variant="text" icon="arrow-back" label={t("common.back")} onPress={onBack} />
          {headerAction}
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !isFooterPinned && !bottomBar && bottomInset]}
        >
          {children}
          {!isFooterPinned && footer}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {isFooterPinned && <View style={[styles.footer, bottomInset]}>{footer}</View>}
      {Boolean(bottomBar) && (
        <View style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.sm }]}>
          {bottomBar}
        </View>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  bottomBar: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
