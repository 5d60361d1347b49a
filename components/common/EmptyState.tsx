import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Uses a smaller badge and title, to fit a card on a small phone. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { width: isCompact || isLargeText ? 88 : 120 }]}>
        <Icon name={icon} size={52} color="brandText" />
      </View>
      <AppText variant={isCompact ? "sheetTitle" : "screenTitle"} align="center" isHeading>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ colors, isLargeText }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: isLargeText ? 0 : spacing.md,
    paddingVertical: spacing.lg,
  },
  badge: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
}));
