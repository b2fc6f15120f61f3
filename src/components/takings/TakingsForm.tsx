import { LIMITS, PAYMENT_METHODS } from "@fournil/domain";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Button,
  ConfirmDialog,
  DiscardGuard,
  FormLargeNumberField,
  FormTextField,
  Notice,
  Screen,
  SegmentedControl,
  Strong,
} from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

import { CashCounter } from "./CashCounter";
import { useTakingsForm, type TakingsFormOptions } from "./useTakingsForm";

interface TakingsFormProps extends TakingsFormOptions {
  /** Why nothing can be saved, such as "Session closed". */
  disabledReason?: string;
  /** Shown above the form. */
  notice?: string;
}

/** A stack screen that passes its entry to `onSave`, then goes back. */
export function TakingsForm({
  disabledReason,
  notice,
  ...options
}: TakingsFormProps): ReactElement {
  const { t } = useTranslation(["takings", "common"]);
  const { currencyLabel, currencyDecimals, formatMoney } = useFormat();
  const { form, isSaving, computeTotal, warnings, submitForm, confirmWarnings, dismissWarnings } =
    useTakingsForm(options);
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const { field: methodField } = useController({ control, name: "method" });
  const [amount, reference] = useWatch({ control, name: ["amount", "reference"] });

  const { editedPayment } = options;
  const hasAmount = typeof amount === "number";
  const hasUnsavedInput = isDirty && !isSaving && (hasAmount || Boolean(reference));
  const unchangedReason = editedPayment && !isDirty ? t("form.unchanged") : undefined;
  const canSave = !disabledReason && !unchangedReason;

  const errorMessage = disabledReason ?? errors.root?.message;
  const footer = (
    <>
      {errorMessage ? <Notice tone="danger">{errorMessage}</Notice> : null}
      <Button
        label={t("form.save")}
        loading={isSubmitting}
        disabled={!canSave}
        disabledReason={disabledReason ? undefined : unchangedReason}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      title={editedPayment ? t("form.editTitle") : t("form.title")}
      subtitle={t("form.subtitle")}
      back
      width="narrow"
      footer={footer}
      testID="takings-form"
    >
      {notice ? <Notice tone="warning">{notice}</Notice> : null}
      <SegmentedControl
        label={t("form.method")}
        options={PAYMENT_METHODS.map((value) => ({
          value,
          label: t(`common:paymentMethods.${value}`),
        }))}
        value={methodField.value}
        onChange={methodField.onChange}
      />
      <FormLargeNumberField
        control={control}
        name="amount"
        label={t("form.amount")}
        hint={editedPayment && t("form.editHint", { amount: formatMoney(editedPayment.amount) })}
        suffix={currencyLabel}
        decimals={currencyDecimals}
        autoFocus={!disabledReason}
        selectTextOnFocus={editedPayment !== undefined}
        onSubmitEditing={canSave ? submitForm : undefined}
      />
      <CashCounter
        visible={methodField.value === "cash"}
        onChangeTotal={(total) =>
          form.setValue("amount", total, { shouldDirty: true, shouldValidate: true })
        }
      />
      <FormTextField
        control={control}
        name="reference"
        label={t("form.reference")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={LIMITS.referenceLength}
        onSubmitEditing={canSave ? submitForm : undefined}
      />
      {hasAmount && canSave && (
        <Notice testID="takings-preview">
          {t("form.totalAfter")} <Strong>{formatMoney(computeTotal(amount))}</Strong>.
        </Notice>
      )}
      <ConfirmDialog
        visible={warnings.length > 0}
        title={t("warnings.title")}
        confirmLabel={t("warnings.confirm")}
        cancelLabel={t("warnings.cancel")}
        onConfirm={confirmWarnings}
        onClose={dismissWarnings}
      >
        {warnings.map((warning) => (
          <Notice key={warning} tone="warning">
            {warning}
          </Notice>
        ))}
      </ConfirmDialog>
      <DiscardGuard dirty={hasUnsavedInput} />
    </Screen>
  );
}
