import { ROLES, type User } from "@fournil/domain";
import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSectionOptions } from "@/components/admin/useSectionOptions";
import { FormPinField, FormSelectField, FormTextField, Notice } from "@/components/ui";
import { useAccount } from "@/hooks/api";

import { usePinLengthText, type UserFormValues } from "./useUserForm";

interface UserFieldsProps {
  control: Control<UserFormValues, unknown, UserFormValues>;
  user: User | undefined;
}

export function UserFields({ control, user }: UserFieldsProps): ReactElement {
  const { t } = useTranslation(["users", "common", "auth"]);
  const isOwnAccount = useAccount().id === user?.id;
  const sectionOptions = useSectionOptions();
  const pinLengthText = usePinLengthText();
  const role = useWatch({ control, name: "role" });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("name")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="username"
        label={t("auth:username")}
        hint={t("usernameHint")}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormSelectField
        control={control}
        name="role"
        label={t("role")}
        hint={t(`roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
      />
      {isOwnAccount && role !== "admin" && <Notice tone="warning">{t("ownDemotion")}</Notice>}
      {role === "seller" && (
        <FormSelectField
          control={control}
          name="section"
          label={t("common:section")}
          options={sectionOptions}
        />
      )}
      {isOwnAccount ? (
        <Notice tone="neutral" icon={KeyRound} onPress={() => router.push("/admin/profile")}>
          {t("pin.changeOwn")}
        </Notice>
      ) : (
        <FormPinField
          control={control}
          name="pin"
          label={user ? t("pin.reset") : t("common:pin")}
          hint={t(user ? "pin.resetHint" : "pin.hint", { length: pinLengthText })}
        />
      )}
    </>
  );
}
