import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";

import { capitalizeFirstLetter, type CellDescription } from "./describeCell";

export function CellReading({ description }: { description: CellDescription }): ReactElement {
  const { t } = useTranslation();
  const { print, name, dots, summary } = description;
  return (
    <View accessible role="group" aria-label={summary} style={styles.reading}>
      <AppText variant="caption" color="secondaryText" align="center">
        {print !== "" && name !== null ? name : t("cell.readAs")}
      </AppText>
      <View style={styles.value}>
        {print === "" ? (
          <AppText variant="button" align="center">
            {name}
          </AppText>
        ) : (
          <AppText variant="screenTitle" align="center" isEnglish style={styles.print}>
            {print}
          </AppText>
        )}
      </View>
      <AppText variant="label" align="center">
        {capitalizeFirstLetter(dots)}
      </AppText>
    </View>
  );
}

/** Also the minimum height of a cell's name, so that the sheet keeps its height between cells. */
const PRINT_LINE_HEIGHT = 70;

const styles = StyleSheet.create({
  reading: { flexGrow: 1 },
  value: { flexGrow: 1, minHeight: PRINT_LINE_HEIGHT, justifyContent: "center" },
  print: { fontSize: 56, lineHeight: PRINT_LINE_HEIGHT },
});
