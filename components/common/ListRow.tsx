import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { sizes, spacing } from "@/theme";

import { Icon, type IconName } from "./Icon";

interface ListRowProps {
  /** Omitted at large text sizes, where the text needs the width. */
  icon: IconName;
  accessory?: ReactNode;
  children: ReactNode;
}

export function ListRow({ icon, accessory, children }: ListRowProps): ReactElement {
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
