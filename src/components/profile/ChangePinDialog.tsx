import { DomainError, LIMITS } from "@fournil/domain";
import { CONTRACTS } from "@fournil/domain/schemas";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { ConfirmDialog, FormPinField, showToast } from "@/components/ui";
import { useApiMutation, useShop } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useZodForm } from "@/hooks/useZodForm";

/** Mount it only while it is shown, so that no PIN stays in memory afterwards. */
export function ChangePinDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["seller", "common", "errors"]);
  const getErrorMessage = useErrorMessage();
  const { pinLength } = useShop().settings;
  const changePin = useApiMutation("changePin");

  const lengthHint =
    pinLength === LIMITS.maxPinLength
      ? t("profile.exactPinLength", { length: String(pinLength) })
      : t("errors:fields.pin", { min: String(pinLength), max: String(LIMITS.maxPinLength) });
  const { body } = CONTRACTS.changePin;
  const schema = body
    .extend({
      newPin: z.string().min(pinLength, lengthHint).pipe(body.shape.newPin),
      confirmation: z.string(),
    })
    .refine(({ newPin, confirmation }) => newPin === confirmation, {
      path: ["confirmation"],
      error: t("profile.pinMismatch"),
    });
  const { control, handleSubmit, setError, setFocus, formState } = useZodForm(schema, {
    defaultValues: { pin: "", newPin: "", confirmation: "" },
  });

  const submitForm = handleSubmit(async ({ pin, newPin }) => {
    try {
      await changePin.mutateAsync({ body: { pin, newPin } });
      onClose();
      showToast(t("profile.pinChanged"));
    } catch (error) {
      const isWrongPin = error instanceof DomainError && error.code === "wrong_pin";
      setError(isWrongPin ? "pin" : "root", { message: getErrorMessage(error) });
    }
  });

  return (
    <ConfirmDialog
      visible
      title={t("profile.changePin")}
      confirmLabel={t("common:save")}
      busy={formState.isSubmitting}
      error={formState.errors.root?.message}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormPinField
        control={control}
        name="pin"
        label={t("profile.currentPin")}
        onSubmitEditing={() => setFocus("newPin")}
      />
      <FormPinField
        control={control}
        name="newPin"
        label={t("profile.newPin")}
        hint={lengthHint}
        onSubmitEditing={() => setFocus("confirmation")}
      />
      <FormPinField
        control={control}
        name="confirmation"
        label={t("profile.pinConfirmation")}
        onSubmitEditing={() => submitForm()}
      />
    </ConfirmDialog>
  );
}
