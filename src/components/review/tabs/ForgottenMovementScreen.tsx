import { LIMITS, type QuantityLine, type ReturnReason, type SessionDetail } from "@fournil/domain";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MovementLineList } from "@/components/movements/form/MovementLineList";
import { MovementSheet } from "@/components/movements/form/MovementSheet";
import type { RecordedType } from "@/components/movements/movementTypes";
import { ReturnReasonField } from "@/components/movements/ReturnReasonField";
import { Button, DiscardGuard, navigateBack, Notice, Screen, TextField } from "@/components/ui";
import { createId, useAccount, useApiMutation, useShop } from "@/hooks/api";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useHardwareBack } from "@/hooks/useHardwareBack";

import { createSuccessHandler } from "../createSuccessHandler";
import { useSessionLabels } from "../useSessionLabels";

interface ForgottenMovementScreenProps {
  session: SessionDetail;
  type: RecordedType;
}

/** Adds a receipt or a return to a handed-over session, with a note. */
export function ForgottenMovementScreen({
  session,
  type,
}: ForgottenMovementScreenProps): ReactElement {
  const { t } = useTranslation(["review", "clerk"]);
  const { getStaffName } = useShop();
  const getErrorMessage = useErrorMessage();
  const sessionLabels = useSessionLabels(session);
  const draft = useSheetDraft(useAccount().id, `forgotten-${type}`, session.id);
  const { mutate, isPending, error, reset } = useApiMutation("addForgottenMovement");
  const [id] = useState(createId);
  const [lines, setLines] = useState<QuantityLine[]>([]);
  const [reason, setReason] = useState<ReturnReason | null>(null);
  const [note, setNote] = useState("");
  const leadingIds = useMemo(
    () => session.lines.map(({ productId }) => productId),
    [session.lines],
  );
  const headerProps = {
    title: t(`forgotten.${type}.title`),
    subtitle: `${getStaffName(session.sellerId)} · ${sessionLabels.subtitle}`,
  };

  function getDisabledReason(): string | undefined {
    if (type === "return" && !reason) return t("clerk:form.chooseReason");
    return note.trim() === "" ? t("forgotten.noteRequired") : undefined;
  }

  function returnToSheet(): void {
    reset();
    setLines([]);
  }

  function leaveScreen(): void {
    draft?.clear();
    setNote("");
    navigateBack();
  }

  function saveMovement(): void {
    mutate(
      { params: { id: session.id }, body: { id, type, lines, reason, note } },
      createSuccessHandler(t(`clerk:${type}.saved`), leaveScreen),
    );
  }

  useHardwareBack(lines.length > 0 ? returnToSheet : null);

  const fields = (
    <>
      <Notice>{t(`forgotten.${type}.effect`, { name: getStaffName(session.sellerId) })}</Notice>
      {type === "return" && <ReturnReasonField value={reason} onChange={setReason} />}
      <TextField
        label={t("clerk:note")}
        hint={t("clerk:noteHint")}
        value={note}
        onChange={setNote}
        maxLength={LIMITS.noteLength}
      />
    </>
  );
  const footer = (
    <>
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <Button
        label={t(`clerk:${type}.save`)}
        loading={isPending}
        disabledReason={getDisabledReason()}
        onPress={saveMovement}
      />
    </>
  );

  return (
    <>
      {lines.length === 0 ? (
        <MovementSheet
          {...headerProps}
          draft={draft}
          section={session.section}
          leadingIds={leadingIds}
          onBack={navigateBack}
          onFinish={setLines}
        />
      ) : (
        <Screen
          {...headerProps}
          onBack={returnToSheet}
          footer={footer}
          scroll={false}
          testID="movement-confirmation"
        >
          <MovementLineList lines={lines} header={fields} />
        </Screen>
      )}
      <DiscardGuard dirty={note !== ""} />
    </>
  );
}
