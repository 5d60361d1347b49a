import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { PickerRow } from "@/components/common/PickerRow";
import { Sheet } from "@/components/common/Sheet";
import type { ContentKind } from "@/hooks/useScanExport";
import { useSettings } from "@/hooks/useSettings";
import { spacing } from "@/theme";

interface ExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called after the sheet has closed. */
  onExport: (kind: ContentKind) => void;
}

export function ExportSheet({ isOpen, onClose, onExport }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const brailleExport = useSettings((settings) => settings.brailleExport);
  const selectedKind = useRef<ContentKind | null>(null);

  function selectKind(kind: ContentKind): void {
    selectedKind.current = kind;
    onClose();
  }

  function exportSelectedKind(): void {
    if (selectedKind.current) onExport(selectedKind.current);
    selectedKind.current = null;
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t("result.export")}
      onClose={onClose}
      onClosed={exportSelectedKind}
    >
      <Card style={styles.options}>
        <PickerRow
          icon="text-outline"
          label={t("result.text")}
          value={t("result.exportText")}
          onPress={() => selectKind("text")}
        />
        <Divider />
        <PickerRow
          icon="keypad-outline"
          label={t("result.exportBraille")}
          value={t(`settings.${brailleExport}`)}
          onPress={() => selectKind("braille")}
        />
      </Card>
      <Button variant="outlined" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.md },
});
