import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { AppText } from "@/components/common/AppText";
import { ConfirmationSheet } from "@/components/common/ConfirmationSheet";
import { Screen } from "@/components/common/Screen";
import { AboutSection } from "@/components/settings/AboutSection";
import { AppIconSection } from "@/components/settings/AppIconSection";
import { BrailleExportSheet } from "@/components/settings/BrailleExportSheet";
import { PrivacySection } from "@/components/settings/PrivacySection";
import { SpeechSection } from "@/components/settings/SpeechSection";
import { TextSection } from "@/components/settings/TextSection";
import { VoiceSheet } from "@/components/settings/VoiceSheet";
import { useServices } from "@/context/ServicesContext";
import { useAppIcon } from "@/hooks/useAppIcon";
import { useVoiceOptions } from "@/hooks/useVoiceOptions";

type SheetName = "voice" | "brailleExport" | "iconConfirmation";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const { appIcon } = useServices();
  const voiceOptions = useVoiceOptions();
  const { iconId, changeIcon } = useAppIcon();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [requestedIconId, setRequestedIconId] = useState(iconId);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function requestIcon(nextIconId: number): void {
    if (appIcon.mayCloseApp) {
      setRequestedIconId(nextIconId);
      setOpenSheet("iconConfirmation");
    } else {
      void changeIcon(nextIconId);
    }
  }

  return (
    <>
      <Screen onBack={navigation.goBack}>
        <AppText variant="screenTitle" isHeading>
          {t("settings.title")}
        </AppText>
        <SpeechSection
          voiceLabel={voiceOptions.selectedOption.label}
          onChooseVoice={() => setOpenSheet("voice")}
        />
        <TextSection onChooseExportFormat={() => setOpenSheet("brailleExport")} />
        <AppIconSection selectedIconId={iconId} onChange={requestIcon} />
        <PrivacySection />
        <AboutSection />
      </Screen>
      <VoiceSheet {...voiceOptions} isOpen={openSheet === "voice"} onClose={closeSheet} />
      <BrailleExportSheet isOpen={openSheet === "brailleExport"} onClose={closeSheet} />
      <ConfirmationSheet
        isOpen={openSheet === "iconConfirmation"}
        title={t("settings.iconConfirmTitle")}
        message={t("settings.iconConfirmMessage")}
        confirmLabel={t("settings.iconConfirm")}
        onConfirm={() => void changeIcon(requestedIconId)}
        onClose={closeSheet}
      />
    </>
  );
}
