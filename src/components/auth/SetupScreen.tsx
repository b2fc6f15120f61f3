import { DEFAULT_CURRENCY } from "@fournil/domain";
import { CONTRACTS } from "@fournil/domain/schemas";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import {
  Button,
  FormPinField,
  FormSelectField,
  FormTextField,
  Notice,
  Text,
} from "@/components/ui";
import { switchAccount, useApiMutation } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useZodForm } from "@/hooks/useZodForm";
import { getDeviceTimeZone, listTimeZoneOptions } from "@/utils/timeZones";

import { AuthScreen } from "./AuthScreen";
import { LinkBadge } from "./LinkBadge";

export function SetupScreen(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const getErrorMessage = useErrorMessage();
  const setUpShop = useApiMutation("setUpShop");
  const [timeZone] = useState(getDeviceTimeZone);

  const schema = CONTRACTS.setUpShop.body
    .extend({ pinConfirmation: z.string() })
    .refine((values) => values.pinConfirmation === values.admin.pin, {
      path: ["pinConfirmation"],
      error: t("setup.pinMismatch"),
    });
  const { control, handleSubmit } = useZodForm(schema, {
    defaultValues: {
      businessName: "",
      currency: DEFAULT_CURRENCY,
      timeZone,
      admin: { name: "", username: "", pin: "" },
      pinConfirmation: "",
    },
  });

  const submitForm = handleSubmit(({ pinConfirmation, ...body }) =>
    setUpShop.mutate({ body }, { onSuccess: switchAccount }),
  );

  return (
    <AuthScreen
      compact
      title={t("setup.title")}
      subtitle={t("setup.subtitle")}
      status={<LinkBadge />}
    >
      <FormTextField
        control={control}
        name="businessName"
        label={t("setup.businessName")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="currency"
        label={t("setup.currency")}
        hint={t("setup.currencyHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label={t("setup.timeZone")}
        options={listTimeZoneOptions(timeZone)}
      />
      <Text role="heading" aria-level={2} variant="heading" className="mt-2">
        {t("setup.administrator")}
      </Text>
      <FormTextField
        control={control}
        name="admin.name"
        label={t("setup.name")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="admin.username"
        label={t("username")}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormPinField
        control={control}
        name="admin.pin"
        label={t("common:pin")}
        hint={t("setup.pinHint")}
      />
      <FormPinField
        control={control}
        name="pinConfirmation"
        label={t("setup.pinConfirmation")}
        onSubmitEditing={() => submitForm()}
      />
      {setUpShop.error && <Notice tone="danger">{getErrorMessage(setUpShop.error)}</Notice>}
      <Button
        label={t("setup.submit")}
        loading={setUpShop.isPending}
        onPress={submitForm}
        className="mt-2"
      />
    </AuthScreen>
  );
}
