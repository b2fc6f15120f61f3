import type { ReactElement } from "react";

import { Notice } from "../display/Notice";
import { Dialog, type DialogProps } from "./Dialog";
import { DialogActions, type DialogActionsProps } from "./DialogActions";

interface ConfirmDialogProps
  extends Omit<DialogProps, "footer" | "onShow">, Omit<DialogActionsProps, "onCancel"> {
  /** The translated reason why the confirmed action failed. */
  error?: string;
}

export function ConfirmDialog({
  visible,
  title,
  description,
  onClose,
  children,
  error,
  ...actionProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      visible={visible}
      title={title}
      description={description}
      onClose={onClose}
      footer={<DialogActions {...actionProps} onCancel={onClose} />}
    >
      {children}
      {error ? <Notice tone="danger">{error}</Notice> : null}
    </Dialog>
  );
}
