import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import type { IconName } from "@/components/common/Icon";
import { useTheme } from "@/context/ThemeContext";
import { spacing } from "@/theme";

import { SettingsRow } from "./SettingsRow";

interface SwitchRowProps {
  icon: IconName;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. The screen reader sees only the labelled switch. */
export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onChange(!value)} style={styles.label}>
        <SettingsRow icon={icon}>
          <AppText variant="label">{label}</AppText>
        </SettingsRow>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.brandFill }}
        thumbColor={colors.switchThumb}
        ios_backgroundColor={colors.controlBorder}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  label: { flex: 1 },
  switch: { alignSelf: "center" },
});
