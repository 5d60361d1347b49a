import { useTranslation } from "react-i18next";

import { formatDateTime } from "@/i18n/formatDate";
import type { OpenScan } from "@/stores/scanState";

/** Returns the title of `scan`, or the default title if it has never been saved. */
export function useScanTitle({ title, createdAt }: OpenScan): string {
  const { t, i18n } = useTranslation();
  return (
    title ??
    t("save.defaultTitle", { dateTime: formatDateTime(new Date(createdAt), i18n.language) })
  );
}
