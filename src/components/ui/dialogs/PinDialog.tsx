import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput } from "react-native";

import { PIN_LENGTH, PinField } from "../fields/PinField";
import { Dialog, type DialogProps } from "./Dialog";
import { DialogActions, type DialogActionsProps } from "./DialogActions";

interface PinDialogProps
  extends
    Omit<DialogProps, "footer" | "onShow">,
    Pick<DialogActionsProps, "confirmLabel" | "confirmVariant" | "busy"> {
  /** The translated reason why the last submission failed. */
  error?: string;
  onSubmit: (pin: string) => void;
}

/** Asks for a PIN. The field is cleared on submission, so it is empty after any failure. */
export function PinDialog(props: PinDialogProps): ReactElement | null {
  return props.visible ? <VisiblePinDialog {...props} /> : null;
}

function VisiblePinDialog({
  error,
  busy,
  onSubmit,
  confirmLabel,
  confirmVariant,
  children,
  ...dialogProps
}: PinDialogProps): ReactElement {
  const { t } = useTranslation(["common", "ui"]);
  const inputRef = useRef<TextInput>(null);
  const [pin, setPin] = useState("");
  const [hasLengthError, setHasLengthError] = useState(false);
  const lengthMessage = t("ui:pinLength", {
    min: String(PIN_LENGTH.min),
    max: String(PIN_LENGTH.max),
  });

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function changePin(digits: string): void {
    setPin(digits);
    setHasLengthError(false);
  }

  function submitPin(): void {
    if (busy) return;
    focusInput();
    if (pin.length < PIN_LENGTH.min) {
      setHasLengthError(true);
      return;
    }
    setPin("");
    onSubmit(pin);
  }

  return (
    <Dialog
      {...dialogProps}
      onShow={focusInput}
      footer={
        <DialogActions
          confirmLabel={confirmLabel}
          confirmVariant={confirmVariant}
          busy={busy}
          onConfirm={submitPin}
          onCancel={dialogProps.onClose}
        />
      }
    >
      {children}
      <PinField
        ref={inputRef}
        label={t("pin")}
        value={pin}
        onChange={changePin}
        error={hasLengthError ? lengthMessage : error}
        // Android opens no keyboard for an input focused before its modal is shown.
        autoFocus={Platform.OS !== "android"}
        blurOnSubmit={false}
        onSubmitEditing={submitPin}
      />
    </Dialog>
  );
}
