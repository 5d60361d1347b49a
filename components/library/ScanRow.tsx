import { memo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Touchable } from "@/components/common/Touchable";
import { useAccessibilitySettings } from "@/context/AccessibilityContext";
import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { formatRelativeDate } from "@/i18n/formatDate";
import type { ScanSummary } from "@/storage/types";
import { defineStyles, radii, spacing } from "@/theme";

import { SwipeToDelete } from "./SwipeToDelete";

export interface ScanRowActions {
  onOpen: (scan: ScanSummary) => void;
  onDelete: (scan: ScanSummary) => void;
}

export const ScanRow = memo(function ScanRow({
  scan,
  onOpen,
  onDelete,
}: ScanRowActions & { scan: ScanSummary }): ReactElement {
  const { t, i18n } = useTranslation();
  const { isLargeText } = useTheme();
  const { isScreenReaderEnabled } = useAccessibilitySettings();
  const styles = useThemedStyles(createStyles);
  const isSwiping = useRef(false);
  const date = formatRelativeDate(new Date(scan.createdAt), i18n.language, t);

  function openScan(): void {
    // The release that ends a swipe is not a press.
    if (!isSwiping.current) {
      onOpen(scan);
    }
  }

  function requestDeletion(): void {
    onDelete(scan);
  }

  return (
    <SwipeToDelete
      onDelete={requestDeletion}
      onSwipingChange={(value) => (isSwiping.current = value)}
    >
      <Card style={styles.card}>
        <Touchable
          label={[scan.title, date, scan.excerpt].join(", ")}
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={requestDeletion}
          onLongPress={requestDeletion}
          onPress={openScan}
          style={styles.row}
        >
          <View aria-hidden style={styles.thumbnail}>
            {/* The icon shows only if the image file is missing. */}
            <Icon name="document-text-outline" color="secondaryText" />
            <Image source={{ uri: scan.thumbnailUri }} style={StyleSheet.absoluteFill} />
          </View>
          <View style={styles.details}>
            <AppText variant="button">{scan.title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {date}
            </AppText>
            <AppText variant="caption" isEnglish>
              {scan.excerpt}
            </AppText>
          </View>
          {!isScreenReaderEnabled && !isLargeText && (
            <Icon name="chevron-forward" size={20} color="secondaryText" />
          )}
        </Touchable>
        {isScreenReaderEnabled && (
          <IconButton
            icon="trash-outline"
            label={t("library.deleteScan", { title: scan.title })}
            onPress={requestDeletion}
          />
        )}
      </Card>
    </SwipeToDelete>
  );
});

const createStyles = defineStyles(({ colors, isLargeText }) => ({
  card: { flexDirection: "row" },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: isLargeText ? "flex-start" : "center",
    gap: 12,
    padding: 12,
  },
  thumbnail: {
    width: isLargeText ? 48 : 76,
    aspectRatio: 1,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    backgroundColor: colors.control,
  },
  details: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
}));
