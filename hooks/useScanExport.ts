import { useTranslation } from "react-i18next";

import { formatBraille } from "@/braille/formatBraille";
import { useServices } from "@/context/ServicesContext";
import type { OpenScan } from "@/stores/scanState";

import { useScanTitle } from "./useScanTitle";
import { useSettings } from "./useSettings";
import { useToast } from "./useToast";

export type ContentKind = "text" | "braille";

interface ScanExport {
  copyContent: (kind: ContentKind) => Promise<void>;
  shareContent: (kind: ContentKind) => Promise<void>;
}

/** Failures are shown as toasts. */
export function useScanExport(scan: OpenScan): ScanExport {
  const { reading } = scan;
  const title = useScanTitle(scan);
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const { showError, showSuccess } = useToast();
  const brailleExport = useSettings((settings) => settings.brailleExport);

  async function copyContent(kind: ContentKind): Promise<void> {
    try {
      await clipboard.copyText(kind === "text" ? reading.text : reading.brailleUnicode);
      showSuccess(t(`result.${kind}Copied`));
    } catch {
      showError(t("result.copyFailed"));
    }
  }

  async function shareContent(kind: ContentKind): Promise<void> {
    const file =
      kind === "text"
        ? { name: `${title}.txt`, content: reading.text }
        : { name: `${title} (Braille).txt`, content: formatBraille(reading.cells, brailleExport) };
    try {
      await sharing.shareFile({ ...file, mimeType: "text/plain" });
    } catch {
      showError(t("result.shareFailed"));
    }
  }

  return { copyContent, shareContent };
}
