import { DomainError, sumCollected, type SessionSummary } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack, PinDialog } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";

import { createSuccessHandler } from "../createSuccessHandler";
import { CollectedCard } from "./CollectedCard";

interface BatchClosingDialogProps {
  /** As the administrator saw them. The server refuses the batch if their takings have changed. */
  sessions: SessionSummary[];
  onClose: () => void;
}

export function BatchClosingDialog({ sessions, onClose }: BatchClosingDialogProps): ReactElement {
  const { t } = useTranslation("review");
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useApiMutation("closeSessions");
  const count = sessions.length;

  function describeFailure(failure: Error): string {
    const isStale = failure instanceof DomainError && failure.code === "needs_review";
    return isStale ? t("batch.stale") : getErrorMessage(failure);
  }

  function leaveScreen(): void {
    onClose();
    navigateBack();
  }

  function closeSessions(pin: string): void {
    const confirmations = sessions.map(({ id, totals }) => ({
      id,
      confirmedCollected: totals.collected,
    }));
    mutate(
      { body: { sessions: confirmations, pin } },
      createSuccessHandler(t("close.success", { count }), leaveScreen),
    );
  }

  return (
    <PinDialog
      visible
      title={t("batch.action", { count })}
      description={t("batch.description")}
      confirmLabel={t("close.action")}
      busy={isPending}
      error={error ? describeFailure(error) : undefined}
      onSubmit={closeSessions}
      onClose={onClose}
    >
      <CollectedCard totals={sumCollected(sessions.map(({ totals }) => totals))} />
    </PinDialog>
  );
}
