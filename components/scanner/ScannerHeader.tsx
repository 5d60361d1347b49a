import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { spacing } from "@/theme";

interface ScannerHeaderProps {
  onOpenLibrary?: () => void;
  onOpenSettings: () => void;
}

export function ScannerHeader({ onOpenLibrary, onOpenSettings }: ScannerHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText variant="sheetTitle" isEnglish isHeading>
          Interline
        </AppText>
      </View>
      {onOpenLibrary && (
        <IconButton
          variant="circle"
          icon="albums-outline"
          label={t("library.title")}
          onPress={onOpenLibrary}
        />
      )}
      <IconButton
        variant="circle"
        icon="settings-outline"
        label={t("settings.title")}
        onPress={onOpenSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, alignItems: "flex-start" },
});
