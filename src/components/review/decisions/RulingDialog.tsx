import {
  findRulingBlocker,
  getRulingCosts,
  type DisputeView,
  type Ruling,
  type SessionDetail,
} from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProductLabels } from "@/components/movements/useProductLabels";
import { Card, KeyValueRow } from "@/components/ui";
import { useApiMutation, useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { createSuccessHandler } from "../createSuccessHandler";
import { MutationDialog } from "../MutationDialog";
import { OptionalNoteField } from "../OptionalNoteField";
import { useDisputeLabels } from "./useDisputeLabels";

interface RulingDialogProps {
  session: SessionDetail;
  dispute: DisputeView;
  ruling: Ruling;
  onClose: () => void;
}

export function RulingDialog({
  session,
  dispute,
  ruling,
  onClose,
}: RulingDialogProps): ReactElement {
  const { t } = useTranslation("review");
  const { getStaffName } = useShop();
  const { formatMoney } = useFormat();
  const { describeProducts } = useProductLabels();
  const { values, formatCost } = useDisputeLabels(dispute);
  const mutation = useApiMutation("ruleOnDispute");
  const initialNote = ruling === dispute.ruling ? (dispute.note ?? "") : "";
  const [note, setNote] = useState(initialNote);
  const costs = getRulingCosts(dispute, ruling);
  const blocker = findRulingBlocker(session, dispute, ruling);

  function submitRuling(): void {
    mutation.mutate(
      { params: { id: dispute.id }, body: { ruling, note } },
      createSuccessHandler(t("ruling.success"), onClose),
    );
  }

  return (
    <MutationDialog
      title={t(`ruling.titles.${ruling}`, values)}
      description={t("ruling.description", { product: describeProducts([dispute.productId]) })}
      confirmLabel={t("ruling.confirm")}
      disabledReason={
        blocker &&
        t(blocker.state === "closed" ? "ruling.sessionClosed" : "ruling.sessionValidated", {
          name: getStaffName(blocker.sellerId),
        })
      }
      dirty={note !== initialNote}
      mutation={mutation}
      onConfirm={submitRuling}
      onClose={onClose}
    >
      <Card variant="tinted">
        <KeyValueRow
          label={t("ruling.outgoingSeller", values)}
          value={formatCost(costs.outgoing)}
          testID="outgoing-cost"
        />
        <KeyValueRow
          label={t("ruling.incomingSeller", values)}
          value={formatCost(costs.incoming)}
          testID="incoming-cost"
        />
        <KeyValueRow
          label={t(costs.shop < 0 ? "ruling.shopGain" : "ruling.shopLoss")}
          value={costs.shop === 0 ? t("ruling.noChange") : formatMoney(Math.abs(costs.shop))}
          testID="shop-cost"
        />
      </Card>
      {!blocker && <OptionalNoteField value={note} onChange={setNote} />}
    </MutationDialog>
  );
}
