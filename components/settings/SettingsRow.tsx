import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/common/Icon";
import { useTheme } from "@/context/ThemeContext";
import { sizes, spacing } from "@/theme";

interface SettingsRowProps {
  /** Omitted at large text sizes, where the text needs the width. */
  icon: IconName;
  accessory?: ReactNode;
  children: ReactNode;
}

export function SettingsRow({ icon, accessory, children }: SettingsRowProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name={icon} color="brandText" />}
      <View style={styles.content}>{children}</View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 12,
  },
  content: { flex: 1, alignItems: "flex-start" },
});
