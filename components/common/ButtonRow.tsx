import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

/** Spreads buttons across a row, and stacks those whose labels do not fit side by side. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.item}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  item: { flexGrow: 1, minWidth: "35%", maxWidth: "100%" },
});
