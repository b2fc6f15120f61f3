import { LIMITS } from "@fournil/domain";
import { settingsSchema } from "@fournil/domain/schemas";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { pickDirtyValues } from "@/components/admin/editor";
import { SaveButton } from "@/components/admin/SaveButton";
import {
  DiscardGuard,
  Field,
  FormSelectField,
  FormTextField,
  Notice,
  Screen,
  SegmentedControl,
  showToast,
} from "@/components/ui";
import { useApiMutation, useProducts, useShop } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useZodForm } from "@/hooks/useZodForm";
import { listTimeZoneOptions } from "@/utils/timeZones";

const PIN_LENGTHS = Array.from(
  { length: LIMITS.maxPinLength - LIMITS.minPinLength + 1 },
  (_, index) => String(LIMITS.minPinLength + index),
);

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const getErrorMessage = useErrorMessage();
  const { settings } = useShop();
  const isCurrencyLocked = useProducts().products.length > 0;
  const updateSettings = useApiMutation("updateSettings");
  const { control, handleSubmit, reset, formState } = useZodForm(settingsSchema, {
    defaultValues: settings,
  });
  const { isDirty, dirtyFields } = formState;

  const submitForm = handleSubmit((values) =>
    updateSettings.mutate(
      { body: pickDirtyValues(values, dirtyFields) },
      {
        onSuccess: (savedSettings) => {
          reset(savedSettings);
          showToast(t("saved"));
        },
      },
    ),
  );

  const footer = (
    <>
      {updateSettings.error && (
        <Notice tone="danger">{getErrorMessage(updateSettings.error)}</Notice>
      )}
      <SaveButton
        loading={updateSettings.isPending}
        disabledReason={isDirty ? undefined : t("unchanged")}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t("title")} back footer={footer}>
      <FormTextField
        control={control}
        name="businessName"
        label={t("auth:setup.businessName")}
        autoCapitalize="words"
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label={t("auth:setup.timeZone")}
        hint={t("timeZoneHint")}
        options={listTimeZoneOptions(settings.timeZone)}
      />
      <Controller
        control={control}
        name="pinLength"
        render={({ field }) => (
          <Field label={t("pinLength")} hint={t("pinLengthHint")}>
            <SegmentedControl
              label={t("pinLength")}
              options={PIN_LENGTHS.map((value) => ({ value, label: t("digits", { value }) }))}
              value={String(field.value)}
              onChange={(value) => field.onChange(Number(value))}
            />
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="currency"
        label={t("auth:setup.currency")}
        hint={isCurrencyLocked ? t("currencyLocked") : t("auth:setup.currencyHint")}
        editable={!isCurrencyLocked}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
      />
      <DiscardGuard dirty={isDirty} />
    </Screen>
  );
}
