import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../display/Notice";
import { Dialog, type DialogProps } from "./Dialog";
import { DialogActions, type DialogActionsProps } from "./DialogActions";

interface ConfirmDialogProps
  extends Omit<DialogProps, "footer" | "onShow">, Omit<DialogActionsProps, "onCancel"> {
  /** The translated reason why the confirmed action failed. */
  error?: string;
  /** Asks before closing. The form's state must live outside `children`, which unmount meanwhile. */
  dirty?: boolean;
}

export function ConfirmDialog({
  visible,
  title,
  description,
  onClose,
  children,
  error,
  dirty = false,
  ...actionProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation("ui");
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = dirty ? (): void => setIsConfirmingDiscard(true) : onClose;
  const resumeEditing = (): void => setIsConfirmingDiscard(false);

  function discardInput(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <Dialog
        visible={visible}
        title={t("discard.title")}
        description={t("discard.description")}
        onClose={resumeEditing}
        footer={
          <DialogActions
            confirmLabel={t("discard.confirm")}
            cancelLabel={t("discard.cancel")}
            confirmVariant="danger"
            onConfirm={discardInput}
            onCancel={resumeEditing}
          />
        }
      />
    );
  }

  return (
    <Dialog
      visible={visible}
      title={title}
      description={description}
      onClose={requestClose}
      footer={<DialogActions {...actionProps} onCancel={requestClose} />}
    >
      {children}
      {error ? <Notice tone="danger">{error}</Notice> : null}
    </Dialog>
  );
}
