import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { Touchable } from "@/components/common/Touchable";
import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, spacing } from "@/theme";

const SHUTTER_SIZE = 78;

/** Fits two lines, so that a longer tip does not resize the camera preview. */
const TIP_HEIGHT = 48;

interface ScannerControlsProps {
  /** Replaces the general framing tip, and is emphasised. */
  searchTip: string | null;
  isShutterEnabled: boolean;
  onCapture: () => void;
  onImport: () => void;
  onOpenLibrary: () => void;
}

export function ScannerControls({
  searchTip,
  isShutterEnabled,
  onCapture,
  onImport,
  onOpenLibrary,
}: ScannerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sideButtonProps = {
    variant: "circle",
    showsLabel: !isLargeText,
    style: styles.sideButton,
  } as const;

  return (
    <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.md }]}>
      <View style={styles.tip}>
        <AppText
          variant={isLargeText ? "caption" : "body"}
          color={searchTip === null ? "secondaryText" : "warningText"}
          align="center"
        >
          {searchTip ?? t("scanner.framingTip")}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="images-outline"
          label={t("scanner.import")}
          onPress={onImport}
          {...sideButtonProps}
        />
        <Touchable
          label={t("scanner.shutter")}
          hint={t("scanner.shutterHint")}
          disabled={!isShutterEnabled}
          onPress={onCapture}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <IconButton
          icon="albums-outline"
          label={t("library.title")}
          onPress={onOpenLibrary}
          {...sideButtonProps}
        />
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, fontScale }) => ({
  controls: { paddingHorizontal: spacing.md },
  tip: { minHeight: TIP_HEIGHT * fontScale, justifyContent: "center", marginVertical: spacing.xs },
  row: { flexDirection: "row", alignItems: "center" },
  sideButton: { flex: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: radii.round,
  },
  shutterDisc: { flex: 1, borderRadius: radii.round, backgroundColor: colors.text },
}));
