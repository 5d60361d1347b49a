import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface EmptyResultProps {
  headerAction: ReactNode;
  onBack: () => void;
  onScanAgain: () => void;
  onReport: () => void;
}

export function EmptyResult({
  onScanAgain,
  onReport,
  ...screenProps
}: EmptyResultProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(`${t("result.emptyTitle")} ${t("result.emptyMessage")}`);

  const footer = (
    <>
      <Button label={t("result.scanAgain")} onPress={onScanAgain} />
      <Button variant="outlined" label={t("report.title")} onPress={onReport} />
    </>
  );

  return (
    <Screen footer={footer} {...screenProps}>
      <EmptyState
        icon="scan-outline"
        title={t("result.emptyTitle")}
        message={t("result.emptyMessage")}
      />
    </Screen>
  );
}
