import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSettings } from "@/hooks/useSettings";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";

import { OptionSheet, type SheetVisibility } from "./OptionSheet";

const EXAMPLE = { text: "Hi 12", unicode: "⠠⠓⠊⠀⠼⠁⠃", dots: "6-125-24 3456-1-12" };

export function BrailleExportSheet(visibility: SheetVisibility): ReactElement {
  const { t } = useTranslation();
  const brailleExport = useSettings((state) => state.brailleExport);
  const updateSettings = useUpdateSettings();
  return (
    <OptionSheet
      title={t("settings.brailleExport")}
      footnote={t("settings.exportExample", { text: EXAMPLE.text })}
      options={[
        {
          value: "unicode",
          label: t("settings.unicode"),
          detail: EXAMPLE.unicode,
          detailVariant: "braille",
        },
        {
          value: "dots",
          label: t("settings.dots"),
          detail: EXAMPLE.dots,
          detailVariant: "scannedText",
        },
      ]}
      value={brailleExport}
      onSelect={(value) => updateSettings({ brailleExport: value })}
      {...visibility}
    />
  );
}
