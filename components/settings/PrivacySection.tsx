import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { ListRow } from "@/components/common/ListRow";

import { SettingsSection } from "./SettingsSection";

const STATEMENTS = [
  { icon: "lock-closed-outline", key: "privacy.onDevice" },
  { icon: "share-outline", key: "privacy.sharing" },
  { icon: "cloud-outline", key: "privacy.backups" },
] as const;

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t("privacy.title")}>
      {STATEMENTS.map(({ icon, key }) => (
        <ListRow key={key} icon={icon}>
          <AppText>{t(key)}</AppText>
        </ListRow>
      ))}
    </SettingsSection>
  );
}
