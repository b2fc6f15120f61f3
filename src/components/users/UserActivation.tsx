import { isActiveAdmin, type User } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmDialog, PinDialog, showToast } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";

/** Deactivates an active user, or reactivates an inactive one. */
export function UserActivation({ user }: { user: User }): ReactElement {
  const { t } = useTranslation("users");
  const getErrorMessage = useErrorMessage();
  const updateUser = useApiMutation("updateUser");
  // Set when the dialog opens, so that a refetch of `user` cannot invert what is being confirmed.
  const [dialogAction, setDialogAction] = useState<"deactivate" | "reactivate" | null>(null);
  const action = dialogAction ?? (user.active ? "deactivate" : "reactivate");
  const active = action === "reactivate";
  const { id, name, role } = user;

  function closeDialog(): void {
    setDialogAction(null);
    updateUser.reset();
  }

  function saveActivation(adminPin?: string): void {
    updateUser.mutate(
      { params: { id }, body: { active, adminPin } },
      {
        onSuccess: () => {
          closeDialog();
          showToast(t(active ? "accessRestored" : "accessRevoked", { name }));
        },
      },
    );
  }

  const dialogProps = {
    visible: dialogAction !== null,
    title: t(`${action}.title`, { name }),
    confirmLabel: t(`${action}.label`),
    busy: updateUser.isPending,
    error: updateUser.error ? getErrorMessage(updateUser.error) : undefined,
    onClose: closeDialog,
  };

  return (
    <>
      <Button
        variant="outline"
        size="sm"
        label={t(`${action}.label`)}
        onPress={() => setDialogAction(action)}
      />
      {isActiveAdmin({ role, active }) ? (
        <PinDialog
          {...dialogProps}
          description={t("adminPin.makeAdmin", { name })}
          onSubmit={saveActivation}
        />
      ) : (
        <ConfirmDialog
          {...dialogProps}
          description={t(`${action}.description`)}
          confirmVariant={active ? "primary" : "danger"}
          onConfirm={() => saveActivation()}
        />
      )}
    </>
  );
}
