import type { ReactElement } from "react";
import { View } from "react-native";

import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
}

export function EmptyState({ icon, title, message }: EmptyStateProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={52} color="brandText" />
      </View>
      <AppText variant="screenTitle" align="center" isHeading>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      )}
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
    width: isLargeText ? 88 : 120,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
}));
