import { getRulingCosts, type DisputeView, type Ruling } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

export interface DisputeLabels {
  /** Interpolation values for the dispute's sentences. */
  values: Record<"outgoingName" | "incomingName" | "outgoingQty" | "incomingQty", string>;
  /** "+200 FCFA", or "No change" for 0. */
  formatCost: (amount: number) => string;
  /** Who bears `ruling` and how much: "Costs Brice 200". */
  summarizeCost: (ruling: Ruling) => string;
}

export function useDisputeLabels(dispute: DisputeView): DisputeLabels {
  const { t } = useTranslation("review");
  const { getStaffName } = useShop();
  const { formatAmount, formatMoney, formatQuantity } = useFormat();
  const values = {
    outgoingName: getStaffName(dispute.outgoingSellerId),
    incomingName: getStaffName(dispute.incomingSellerId),
    outgoingQty: formatQuantity(dispute.outgoingQty),
    incomingQty: formatQuantity(dispute.incomingQty),
  };

  function formatCost(amount: number): string {
    if (amount === 0) return t("ruling.noChange");
    return amount > 0 ? `+${formatMoney(amount)}` : formatMoney(amount);
  }

  function summarizeCost(ruling: Ruling): string {
    if (ruling === "loss") return t("dispute.noSellerCost");
    const side = ruling === "outgoing" ? "incoming" : "outgoing";
    const cost = getRulingCosts(dispute, ruling)[side];
    return t(cost < 0 ? "dispute.credit" : "dispute.cost", {
      name: values[`${side}Name`],
      amount: formatAmount(Math.abs(cost)),
    });
  }

  return { values, formatCost, summarizeCost };
}
