import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { spacing } from "@/theme";

interface SettingsSectionProps {
  title: string;
  /** Rows, which get a divider between each pair. */
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="label" isHeading>
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingHorizontal: spacing.md },
});
