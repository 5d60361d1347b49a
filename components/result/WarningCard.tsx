import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, spacing } from "@/theme";

export function WarningCard({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible style={styles.card}>
      <Icon name="warning-outline" color="warningText" />
      <View style={styles.text}>
        <AppText variant="label" color="warningText">
          {title}
        </AppText>
        <AppText color="warningText">{message}</AppText>
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, isLargeText }) => ({
  card: {
    flexDirection: isLargeText ? "column" : "row",
    alignItems: "flex-start",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1, maxWidth: "100%" },
}));
