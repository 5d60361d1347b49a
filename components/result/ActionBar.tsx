import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Icon, type IconName } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { useScanStore } from "@/context/ScanStoreContext";
import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, sizes, spacing } from "@/theme";

export interface ResultAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface ActionBarProps {
  actions: readonly ResultAction[];
  onSave: () => void;
}

// Actions are keyed by index, so Speak keeps the screen reader's focus when it becomes Stop.

export function ActionBar({ actions, onSave }: ActionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isSaved = useScanStore((state) => state.status === "saved");

  return (
    <View style={styles.bar}>
      {actions.map((action, index) => (
        <IconButton key={index} showsLabel style={styles.action} {...action} />
      ))}
      {isSaved ? (
        <View accessible style={[styles.primary, styles.savedBadge]}>
          <Icon name="checkmark-circle" color="success" />
          <AppText variant="button" color="success">
            {t("save.saved")}
          </AppText>
        </View>
      ) : (
        <Button
          icon="bookmark-outline"
          label={t("save.action")}
          style={styles.primary}
          onPress={onSave}
        />
      )}
    </View>
  );
}

/** The actions as full buttons, for text sizes at which they do not fit in the bar. */
export function ActionList({ actions }: Pick<ActionBarProps, "actions">): ReactElement {
  return (
    <ButtonRow>
      {actions.map((action, index) => (
        <Button key={index} variant="outlined" {...action} />
      ))}
    </ButtonRow>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  action: { flexGrow: 1 },
  primary: { flexGrow: 2 },
  savedBadge: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.background,
  },
}));
