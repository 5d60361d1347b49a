import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Sheet } from "@/components/common/Sheet";
import { TextField } from "@/components/common/TextField";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { MAX_TITLE_LENGTH, type SaveForm } from "@/hooks/useSaveForm";

import { WarningCard } from "./WarningCard";

export function SaveSheet({ form }: { form: SaveForm }): ReactElement {
  const { t } = useTranslation();
  const isStorageFull = form.error === "storageFull";
  useAnnouncement(
    isStorageFull ? `${t("save.storageFull")}. ${t("save.storageFullMessage")}` : null,
  );

  return (
    <Sheet isOpen={form.isOpen} title={t("save.title")} onClose={form.close}>
      <TextField
        label={t("save.titleField")}
        value={form.title}
        onChangeText={form.setTitle}
        onSubmitEditing={form.save.run}
        maxLength={MAX_TITLE_LENGTH}
        error={form.error === "titleRequired" ? t("save.titleRequired") : null}
        returnKeyType="done"
        selectTextOnFocus
      />
      {isStorageFull && (
        <WarningCard title={t("save.storageFull")} message={t("save.storageFullMessage")} />
      )}
      <ButtonRow>
        <Button variant="outlined" label={t("common.cancel")} onPress={form.close} />
        <Button label={t("save.action")} isBusy={form.save.isPending} onPress={form.save.run} />
      </ButtonRow>
    </Sheet>
  );
}
