import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon, type IconName } from "@/components/common/Icon";
import { useAccessibilitySettings } from "@/context/AccessibilityContext";
import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import type { ScannerStatus } from "@/hooks/useScannerGuidance";
import { defineStyles, radii, sizes, spacing } from "@/theme";

import { SteadyRing } from "./SteadyRing";

const STATUS_ICONS: Record<ScannerStatus, IconName> = {
  searching: "scan-outline",
  steadying: "hand-left-outline",
  capturing: "camera-outline",
};

interface StatusPillProps {
  status: ScannerStatus;
  steadySinceMs: number | null;
}

export function StatusPill({ status, steadySinceMs }: StatusPillProps): ReactElement {
  const { t } = useTranslation();
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const { isLargeText } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.pill}>
      {steadySinceMs !== null && !isReduceMotionEnabled ? (
        <SteadyRing steadySinceMs={steadySinceMs} />
      ) : (
        <Icon name={STATUS_ICONS[status]} color="brandText" />
      )}
      <AppText variant={isLargeText ? "captionBold" : "label"} style={styles.label}>
        {t(`scanner.${status}`)}
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.background,
  },
  label: { flexShrink: 1 },
}));
