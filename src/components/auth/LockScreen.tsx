import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { signOut, useAccount, useApiMutation } from "@/hooks/api";
import { clearIdleLock } from "@/stores/idleStore";

import { AuthScreen } from "./AuthScreen";
import { PinForm } from "./PinForm";

export function LockScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const { name } = useAccount();
  const verifyPin = useApiMutation("verifyPin");

  async function submitPin(pin: string): Promise<void> {
    await verifyPin.mutateAsync({ body: { pin } });
    clearIdleLock();
  }

  return (
    <AuthScreen title={t("idleLock.title")} subtitle={t("idleLock.subtitle", { name })}>
      <PinForm submitLabel={t("idleLock.submit")} mutation={verifyPin} onSubmit={submitPin} />
      <Button label={t("idleLock.signOut")} variant="outline" onPress={signOut} />
    </AuthScreen>
  );
}
