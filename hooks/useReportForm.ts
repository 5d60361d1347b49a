import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import { useScanStore } from "@/context/ScanStoreContext";
import { useServices } from "@/context/ServicesContext";
import type { Report } from "@/storage/types";
import { createReportFiles, selectReportImage } from "@/stores/reportFiles";

import { useAsyncAction, type AsyncAction } from "./useAsyncAction";
import { useToast } from "./useToast";

interface ReportForm {
  hasImage: boolean;
  note: string;
  setNote: (note: string) => void;
  expectedText: string;
  setExpectedText: (expectedText: string) => void;
  send: AsyncAction;
}

/** The fields keep their text until the report is shared, so closing the sheet loses nothing. */
export function useReportForm(onShared: () => void): ReportForm {
  const { t } = useTranslation();
  const { createId, reports, sharing } = useServices();
  const { showError } = useToast();
  const subject = useScanStore(
    useShallow(({ scan, pageJpeg, originalJpeg, failure }) => ({
      scan,
      pageJpeg,
      originalJpeg,
      failure,
    })),
  );
  const [note, setNote] = useState("");
  const [expectedText, setExpectedText] = useState("");

  const send = useAsyncAction(async () => {
    const report: Report = {
      id: createId(),
      scanId: subject.scan?.id ?? null,
      createdAt: new Date().toISOString(),
      note,
      expectedText,
      sharedAt: null,
    };
    try {
      const files = createReportFiles(report, subject, Constants.expoConfig?.version ?? null);
      if (await sharing.shareFiles(files)) {
        report.sharedAt = new Date().toISOString();
        setNote("");
        setExpectedText("");
        onShared();
      }
    } catch {
      showError(t("result.shareFailed"));
    }
    // The row is only a local record: failing to write it does not affect the shared files.
    await reports.save(report).catch(() => {});
  });

  const hasImage = selectReportImage(subject) !== null;
  return { hasImage, note, setNote, expectedText, setExpectedText, send };
}
