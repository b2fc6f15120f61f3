import { canWitness } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PinDialog, SelectField } from "@/components/ui";
import { useApiMutation, useShop } from "@/hooks/api";
import type { OpenSessionContext } from "@/hooks/count/useCountContext";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { useSignature, type SignedCountBody } from "@/hooks/count/useSignature";
import type { FinishedCount } from "@/stores/serviceChangeStore";

interface OutgoingSignatureDialogProps {
  context: OpenSessionContext;
  count: FinishedCount;
  isWitnessed: boolean;
  onRefusal: (error: unknown) => void;
  onClose: () => void;
}

export function OutgoingSignatureDialog({
  context: { account, span, change, periodKey },
  count,
  isWitnessed,
  onRefusal,
  onClose,
}: OutgoingSignatureDialogProps): ReactElement {
  const { t } = useTranslation("handover");
  const { staff, getStaffName } = useShop();
  const draft = useSheetDraft(account.id, periodKey, "outgoing");
  const handover = useApiMutation("signHandover");
  const closing = useApiMutation("endSession");
  const [witnessId, setWitnessId] = useState(canWitness(account) ? account.id : null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { id: sessionId, sellerId } = span.session;
  const name = getStaffName(sellerId);
  const isWitnessMissing = isWitnessed && witnessId === null;

  async function sendCount(signedCount: SignedCountBody): Promise<void> {
    const body = { ...signedCount, witnessId };
    if (change.ending === "closing") await closing.mutateAsync({ params: { id: sessionId }, body });
    else await handover.mutateAsync({ body: { ...body, fromSessionId: sessionId } });
    draft?.clear();
  }
  const signature = useSignature({ count, sendCount, onRefusal });

  function submitPin(pin: string): void {
    setIsSubmitted(true);
    if (!isWitnessMissing) signature.onSubmit(pin);
  }

  return (
    <PinDialog
      {...signature}
      visible
      title={isWitnessed ? t("sign.witnessTitle", { name }) : t("sign.title", { name })}
      description={t(`sign.descriptions.${change.ending}`)}
      confirmLabel={t("sign.confirm")}
      onSubmit={submitPin}
      onClose={onClose}
    >
      {isWitnessed && (
        <SelectField
          label={t("sign.witness")}
          options={staff
            .filter(canWitness)
            .map((member) => ({ value: member.id, label: member.name }))}
          value={witnessId}
          onChange={setWitnessId}
          error={isSubmitted && isWitnessMissing ? t("sign.witnessRequired") : undefined}
        />
      )}
    </PinDialog>
  );
}
