import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { spacing } from "@/theme";

import { SettingsSection } from "./SettingsSection";

interface Credit {
  name: string;
  detail: string;
}

const DATA_LICENSE = "CC BY 4.0 (creativecommons.org/licenses/by/4.0)";

const DATA_CREDITS: Credit[] = [
  {
    name: "Angelina Braille Images Dataset",
    detail: `Ilya G. Ovodov, github.com/IlyaOvodov/AngelinaDataset. ${DATA_LICENSE}`,
  },
  {
    name: "Filipino Braille Detection",
    detail: `github.com/Shibarashii/filipino-braille-detection, Roboflow project thesis-vglk4/grade1-0t4ax. ${DATA_LICENSE}`,
  },
];

const FONT_CREDITS: Credit[] = [
  { name: "Atkinson Hyperlegible", detail: "Braille Institute of America. SIL Open Font License" },
  { name: "Noto Sans Symbols 2", detail: "The Noto Project Authors. SIL Open Font License" },
  { name: "Ionicons", detail: "Ionic. MIT License" },
];

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t("about.title")}>
      <View style={styles.block}>
        <View accessible style={styles.entry}>
          <AppText variant="sheetTitle" isEnglish>
            Interline
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t("about.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <AppText>{t("about.description")}</AppText>
      </View>
      <CreditList introduction={t("about.dataCredit")} credits={DATA_CREDITS} />
      <CreditList introduction={t("about.fontCredit")} credits={FONT_CREDITS} />
    </SettingsSection>
  );
}

interface CreditListProps {
  introduction: string;
  credits: Credit[];
}

function CreditList({ introduction, credits }: CreditListProps): ReactElement {
  return (
    <View style={styles.block}>
      <AppText>{introduction}</AppText>
      {credits.map(({ name, detail }) => (
        <View key={name} accessible style={styles.entry}>
          <AppText variant="label" isEnglish>
            {name}
          </AppText>
          <AppText variant="caption" color="secondaryText" isEnglish>
            {detail}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, paddingVertical: spacing.md },
  entry: { alignItems: "flex-start" },
});
