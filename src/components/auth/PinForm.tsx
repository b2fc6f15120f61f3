import { DomainError, LIMITS } from "@fournil/domain";
import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { Button, Notice, PinField } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";

import { LockCountdown } from "./LockCountdown";

interface PinFormProps {
  submitLabel: string;
  /** Replaces the usual message of a `wrong_pin` refusal. */
  wrongPinMessage?: string;
  /** Validates the caller's other fields. */
  validate?: () => boolean;
  /** A rejection is expected to appear in `mutation.error`. */
  onSubmit: (pin: string) => Promise<void>;
  mutation: { isPending: boolean; error: Error | null; reset: () => void };
  inputRef?: Ref<TextInput>;
}

function FailureNotice({ error, onExpire }: { error: Error; onExpire: () => void }): ReactElement {
  const getErrorMessage = useErrorMessage();
  const lockedUntil = error instanceof DomainError ? error.details.lockedUntil : undefined;
  if (lockedUntil) return <LockCountdown lockedUntil={lockedUntil} onExpire={onExpire} />;
  return <Notice tone="danger">{getErrorMessage(error)}</Notice>;
}

/** A PIN field and its button. A refused PIN is cleared; one that got no response is kept. */
export function PinForm({
  submitLabel,
  wrongPinMessage,
  validate,
  onSubmit,
  mutation,
  inputRef,
}: PinFormProps): ReactElement {
  const { t } = useTranslation(["common", "errors"]);
  const [pin, setPin] = useState("");
  const [isTooShort, setIsTooShort] = useState(false);
  const { error, isPending, reset } = mutation;
  const isWrongPin = error instanceof DomainError && error.code === "wrong_pin";

  function getFieldError(): string | undefined {
    if (isTooShort) {
      return t("errors:fields.pin", {
        min: String(LIMITS.minPinLength),
        max: String(LIMITS.maxPinLength),
      });
    }
    return isWrongPin ? (wrongPinMessage ?? t("errors:codes.wrong_pin")) : undefined;
  }

  function changePin(digits: string): void {
    setPin(digits);
    setIsTooShort(false);
    if (isWrongPin) reset();
  }

  async function submitPin(): Promise<void> {
    if (isPending) return;
    const areOtherFieldsValid = validate?.() ?? true;
    const isPinComplete = pin.length >= LIMITS.minPinLength;
    setIsTooShort(!isPinComplete);
    if (!areOtherFieldsValid || !isPinComplete) return;
    try {
      await onSubmit(pin);
    } catch (failure) {
      if (failure instanceof DomainError) setPin("");
    }
  }

  return (
    <>
      <PinField
        ref={inputRef}
        label={t("pin")}
        value={pin}
        onChange={changePin}
        error={getFieldError()}
        returnKeyType="done"
        blurOnSubmit={false}
        onSubmitEditing={submitPin}
      />
      {error && !isWrongPin && <FailureNotice error={error} onExpire={reset} />}
      <Button label={submitLabel} loading={isPending} onPress={submitPin} className="mt-2" />
    </>
  );
}
