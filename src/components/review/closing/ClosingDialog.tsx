import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PinDialog } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";

import { createSuccessHandler } from "../createSuccessHandler";
import { ClosingNotices } from "./ClosingNotices";
import type { SessionDialogProps } from "./ValidationDialog";

export function ClosingDialog({ session, onClose }: SessionDialogProps): ReactElement {
  const { t } = useTranslation("review");
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useApiMutation("closeSession");

  function closeSession(pin: string): void {
    mutate(
      { params: { id: session.id }, body: { pin } },
      createSuccessHandler(t("close.success", { count: 1 }), onClose),
    );
  }

  return (
    <PinDialog
      visible
      title={t("close.title")}
      description={t("close.description")}
      confirmLabel={t("close.action")}
      busy={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onSubmit={closeSession}
      onClose={onClose}
    >
      <ClosingNotices session={session} />
    </PinDialog>
  );
}
