import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { useTheme } from "@/context/ThemeContext";
import { radii, spacing } from "@/theme";

const APPEARANCES = {
  lowConfidence: { icon: "alert-circle-outline", color: "warningText", background: "warningTint" },
  edited: { icon: "create-outline", color: "text", background: "control" },
} as const;

export function CellStatusBadge({ status }: { status: keyof typeof APPEARANCES }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, color, background } = APPEARANCES[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="captionBold" color={color}>
        {t(`cell.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.round,
  },
});
