import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Sheet } from "./Sheet";

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Called once, after the sheet has closed. */
  onConfirm: () => void;
  /** Called at once for either answer. The parent responds by setting `isOpen` to false. */
  onClose: () => void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  onClose,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmedAction = useRef<(() => void) | null>(null);

  function handleConfirm(): void {
    // Only the first press counts: by a second one, `onClose` has reset the parent's state.
    confirmedAction.current ??= onConfirm;
    onClose();
  }

  function runConfirmedAction(): void {
    confirmedAction.current?.();
    confirmedAction.current = null;
  }

  return (
    <Sheet onClose={onClose} onClosed={runConfirmedAction} {...sheetProps}>
      <AppText color="secondaryText">{message}</AppText>
      <ButtonRow>
        <Button variant="outlined" label={t("common.cancel")} onPress={onClose} />
        <Button label={confirmLabel} onPress={handleConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
