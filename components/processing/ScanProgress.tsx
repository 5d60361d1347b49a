import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Screen } from "@/components/common/Screen";
import { useScanStore } from "@/context/ScanStoreContext";
import { useTheme } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { spacing } from "@/theme";

import { PhotoPreview } from "./PhotoPreview";
import { StageList } from "./StageList";

export function ScanProgress({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const status = useScanStore((state) => state.status);
  // The store drops the photo once it is read, while this screen is still sliding out.
  const [photoUri] = useState(useScanStore((state) => state.photo?.uri));
  // The stages pass too quickly to be announced one by one.
  useAnnouncement(t("processing.title"));

  return (
    <Screen footer={<Button variant="outlined" label={t("common.cancel")} onPress={onCancel} />}>
      <View style={styles.content}>
        {!isLargeText && <PhotoPreview uri={photoUri} />}
        <AppText variant="screenTitle" align="center" isHeading style={styles.title}>
          {t("processing.title")}
        </AppText>
        <StageList status={status} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.md, paddingTop: spacing.md },
  title: { marginTop: spacing.sm },
});
