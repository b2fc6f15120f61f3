import type { SessionDetail } from "@fournil/domain";
import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Divider, Text } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";

import { createSuccessHandler } from "../createSuccessHandler";
import { MutationDialog } from "../MutationDialog";
import { ClosingDialog } from "./ClosingDialog";
import { ValidationDialog, type SessionDialogProps } from "./ValidationDialog";

function ReopeningDialog({ session, onClose }: SessionDialogProps): ReactElement {
  const { t } = useTranslation("review");
  const mutation = useApiMutation("reopenSession");

  function reopenSession(): void {
    mutation.mutate(
      { params: { id: session.id } },
      createSuccessHandler(t("reopen.success"), onClose),
    );
  }

  return (
    <MutationDialog
      title={t("reopen.title")}
      description={t("reopen.description")}
      confirmLabel={t("reopen.action")}
      mutation={mutation}
      onConfirm={reopenSession}
      onClose={onClose}
    />
  );
}

function useValidationBlocker(session: SessionDetail): string | null {
  const { t } = useTranslation("review");
  if (session.state === "open") return t("blockers.open");
  const disputeCount = session.disputes.filter(({ ruling }) => !ruling).length;
  if (disputeCount > 0) return t("blockers.disputes", { count: disputeCount });
  const queryCount = session.deliveryQueries.filter(({ answer }) => !answer).length;
  return queryCount > 0 ? t("blockers.queries", { count: queryCount }) : null;
}

/** Validate or Reopen, and Close, for a session that is not closed. */
export function ReviewActions({ session }: { session: SessionDetail }): ReactElement {
  const { t } = useTranslation("review");
  const [openDialog, setOpenDialog] = useState<"validate" | "reopen" | "close" | null>(null);
  const blocker = useValidationBlocker(session);
  const isValidated = session.state === "validated";
  const dialogProps = { session, onClose: (): void => setOpenDialog(null) };

  return (
    <>
      <View className="-mx-gutter -mt-2">
        <Divider />
      </View>
      {!isValidated && (
        <Text variant="caption" tone="muted" align="center">
          {blocker ?? t("blockers.notValidated")}
        </Text>
      )}
      <View className="flex-row gap-2">
        {isValidated ? (
          <Button
            label={t("reopen.action")}
            variant="outline"
            onPress={() => setOpenDialog("reopen")}
            className="flex-1"
          />
        ) : (
          <Button
            label={t("validate.action")}
            disabled={blocker !== null}
            onPress={() => setOpenDialog("validate")}
            className="flex-1"
          />
        )}
        <Button
          label={t("close.action")}
          icon={Lock}
          variant="dark"
          disabled={!isValidated}
          onPress={() => setOpenDialog("close")}
          className="flex-1"
        />
      </View>
      {openDialog === "validate" && <ValidationDialog {...dialogProps} />}
      {openDialog === "reopen" && <ReopeningDialog {...dialogProps} />}
      {openDialog === "close" && <ClosingDialog {...dialogProps} />}
    </>
  );
}
