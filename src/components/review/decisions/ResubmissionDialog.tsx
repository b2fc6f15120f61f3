import {
  PAYMENT_METHODS,
  type PaymentMethod,
  type RefusedEntry,
  type ReturnReason,
  type SessionDetail,
} from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReturnReasonField } from "@/components/movements/ReturnReasonField";
import { Notice, SelectField } from "@/components/ui";
import { convertToDeviceTime, useApiMutation, useBuildEnvelope } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { createSuccessHandler } from "../createSuccessHandler";
import { MutationDialog } from "../MutationDialog";

interface ResubmissionDialogProps {
  session: SessionDetail;
  entry: RefusedEntry;
  onClose: () => void;
}

/**
 * Sends a refused entry again at its original time. It keeps its id, so a retry from the device
 * that recorded it cannot book it twice.
 */
export function ResubmissionDialog({
  session,
  entry,
  onClose,
}: ResubmissionDialogProps): ReactElement {
  const { t } = useTranslation(["review", "clerk", "common"]);
  const { formatDayAndTime } = useFormat();
  const buildEnvelope = useBuildEnvelope();
  const movementMutation = useApiMutation("recordMovement");
  const paymentMutation = useApiMutation("recordPayment");
  const [reason, setReason] = useState<ReturnReason | null>(null);
  const [method, setMethod] = useState<PaymentMethod | null>(null);
  const { id, type, lines, amount, occurredAt } = entry;

  function getDisabledReason(): string | undefined {
    if (type === "return" && !reason) return t("clerk:form.chooseReason");
    return type === "payment" && !method ? t("refused.chooseMethod") : undefined;
  }

  async function resubmitEntry(): Promise<void> {
    const deviceFields = await buildEnvelope(new Date().toISOString());
    if (!deviceFields) return;
    const envelope = { ...deviceFields, id, recordedAt: convertToDeviceTime(occurredAt) };
    const callbacks = createSuccessHandler(t("refused.booked"), onClose);
    if (type !== "payment") {
      const body = { ...envelope, type, section: session.section, lines, reason };
      movementMutation.mutate({ body }, callbacks);
    } else if (method && amount !== null) {
      paymentMutation.mutate(
        { params: { id: session.id }, body: { ...envelope, method, amount } },
        callbacks,
      );
    }
  }

  return (
    <MutationDialog
      title={t("refused.bookTitle")}
      description={t("refused.bookDescription", { time: formatDayAndTime(occurredAt) })}
      confirmLabel={t("refused.book")}
      disabledReason={getDisabledReason()}
      mutation={type === "payment" ? paymentMutation : movementMutation}
      onConfirm={resubmitEntry}
      onClose={onClose}
    >
      {type === "return" && <ReturnReasonField value={reason} onChange={setReason} />}
      {type === "payment" && (
        <>
          <Notice tone="warning">{t("refused.paymentHint")}</Notice>
          <SelectField
            label={t("refused.method")}
            options={PAYMENT_METHODS.map((value) => ({
              value,
              label: t(`common:paymentMethods.${value}`),
            }))}
            value={method}
            onChange={setMethod}
          />
        </>
      )}
    </MutationDialog>
  );
}
