import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TakingsForm } from "@/components/takings/TakingsForm";
import { TakingsScreen } from "@/components/takings/TakingsScreen";
import { useOwnTimeline } from "@/hooks/api/useOwnSession";
import { useUnsignedChange } from "@/hooks/count/useUnsignedChange";

import { NoOpenSessionScreen } from "./OpenSessionGate";

export type RecordTakingsParams = { sessionId?: string; paymentId?: string };

/** Without `sessionId`, the takings go to whoever is serving with this device. */
export function RecordTakingsScreen({ sessionId, paymentId }: RecordTakingsParams): ReactElement {
  const { t } = useTranslation("takings");
  const { ownSpan } = useOwnTimeline();
  const unsignedChange = useUnsignedChange();
  // The form keeps its session, and what was typed, if that session ends while it is open.
  const [openSessionId, setOpenSessionId] = useState(ownSpan?.session.id);
  if (ownSpan && !openSessionId) setOpenSessionId(ownSpan.session.id);

  if (unsignedChange && !sessionId) {
    const { incomingSellerName, payments, savePayment } = unsignedChange;
    return (
      <TakingsForm
        payments={payments}
        editedPayment={payments.find(({ id }) => id === paymentId)}
        notice={t("draftSubtitle", { name: incomingSellerName })}
        onSave={savePayment}
      />
    );
  }

  const targetSessionId = sessionId ?? openSessionId;
  if (!targetSessionId) return <NoOpenSessionScreen title={t("form.title")} back />;
  return <TakingsScreen sessionId={targetSessionId} paymentId={paymentId} />;
}
