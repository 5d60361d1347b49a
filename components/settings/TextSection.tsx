import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PickerRow } from "@/components/common/PickerRow";
import { useSettings } from "@/hooks/useSettings";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";

import { SettingsSection } from "./SettingsSection";
import { SwitchRow } from "./SwitchRow";

interface TextSectionProps {
  onChooseExportFormat: () => void;
}

export function TextSection({ onChooseExportFormat }: TextSectionProps): ReactElement {
  const { t } = useTranslation();
  const showOverlay = useSettings((state) => state.showOverlay);
  const brailleExport = useSettings((state) => state.brailleExport);
  const updateSettings = useUpdateSettings();
  return (
    <SettingsSection title={t("settings.text")}>
      <SwitchRow
        icon="text-outline"
        label={t("settings.showOverlay")}
        value={showOverlay}
        onChange={(value) => updateSettings({ showOverlay: value })}
      />
      <PickerRow
        icon="share-outline"
        label={t("settings.brailleExport")}
        value={t(`settings.${brailleExport}`)}
        onPress={onChooseExportFormat}
      />
    </SettingsSection>
  );
}
