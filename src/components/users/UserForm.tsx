import { DomainError, isActiveAdmin, type User } from "@fournil/domain";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { pickDirtyValues, type EditorProps } from "@/components/admin/editor";
import { SaveButton } from "@/components/admin/SaveButton";
import { Notice, PinDialog, Screen, showToast } from "@/components/ui";
import { createId, useApiMutation } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";

import { LockNotice } from "./LockNotice";
import { UserActivation } from "./UserActivation";
import { UserFields } from "./UserFields";
import { useUserForm, type UserFormValues } from "./useUserForm";

interface UserFormProps extends Omit<EditorProps, "id"> {
  /** Undefined for a new user. */
  user: User | undefined;
}

interface AdminPinRequest {
  reason: "makeAdmin" | "resetPin";
  values: UserFormValues;
}

function findAdminPinReason(
  user: User | undefined,
  values: UserFormValues,
): AdminPinRequest["reason"] | null {
  if (!user) return values.role === "admin" ? "makeAdmin" : null;
  if (!isActiveAdmin(user) && isActiveAdmin({ ...user, ...values })) return "makeAdmin";
  return values.pin === "" ? null : "resetPin";
}

function isAdminPinError(error: Error | null): boolean {
  return error instanceof DomainError && (error.code === "wrong_pin" || error.code === "locked");
}

function isUsernameConflict(error: Error | null): boolean {
  return error instanceof DomainError && error.details.field === "username";
}

export function UserForm({ user, onDirtyChange, onSaved, onBack }: UserFormProps): ReactElement {
  const { t } = useTranslation(["users", "settings"]);
  const getErrorMessage = useErrorMessage();
  const createUser = useApiMutation("createUser");
  const updateUser = useApiMutation("updateUser");
  const { error, isPending, reset: clearError } = user ? updateUser : createUser;
  const [newUserId] = useState(createId);
  const [pinRequest, setPinRequest] = useState<AdminPinRequest | null>(null);
  const { control, handleSubmit, setError, formState } = useUserForm(user);
  const { isDirty, dirtyFields } = formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function handleSuccess({ id, name }: User): void {
    setPinRequest(null);
    showToast(t("saved", { name }));
    onSaved(id);
  }

  function handleError(failure: Error): void {
    if (!isAdminPinError(failure)) setPinRequest(null);
    if (isUsernameConflict(failure)) {
      setError("username", { message: t("usernameTaken") }, { shouldFocus: true });
    }
  }

  function saveUser(values: UserFormValues, adminPin?: string): void {
    const callbacks = { onSuccess: handleSuccess, onError: handleError };
    if (user) {
      const body = { ...pickDirtyValues(values, dirtyFields), adminPin };
      updateUser.mutate({ params: { id: user.id }, body }, callbacks);
    } else {
      createUser.mutate({ body: { ...values, id: newUserId, adminPin } }, callbacks);
    }
  }

  const submitForm = handleSubmit((values) => {
    clearError();
    const reason = findAdminPinReason(user, values);
    if (reason) setPinRequest({ reason, values });
    else saveUser(values);
  });

  const footer = (
    <>
      {error && !isAdminPinError(error) && !isUsernameConflict(error) && (
        <Notice tone="danger">{getErrorMessage(error)}</Notice>
      )}
      <SaveButton
        loading={isPending}
        disabledReason={user && !isDirty ? t("settings:unchanged") : undefined}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      title={user?.name ?? t("newUser")}
      onBack={onBack}
      right={user && <UserActivation user={user} />}
      footer={footer}
    >
      {user && !user.active && <Notice tone="neutral">{t("inactiveNotice")}</Notice>}
      {user?.active && <LockNotice user={user} />}
      <UserFields control={control} user={user} />
      {pinRequest && (
        <PinDialog
          visible
          title={t("adminPin.title")}
          description={t(`adminPin.${pinRequest.reason}`, { name: pinRequest.values.name })}
          busy={isPending}
          error={error ? getErrorMessage(error) : undefined}
          onSubmit={(adminPin) => saveUser(pinRequest.values, adminPin)}
          onClose={() => setPinRequest(null)}
        />
      )}
    </Screen>
  );
}
