import type { QuantityLine } from "@fournil/domain";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShop } from "@/hooks/api";
import { isSelling, type OpenSessionContext } from "@/hooks/count/useCountContext";
import { useNoteFormatters } from "@/hooks/count/useNoteFormatters";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { buildTakeOver, createFinishedCount } from "@/services/count/serviceChange";
import { buildHeldStockRules } from "@/services/count/sheetRules";
import { useCountFlowStore } from "@/stores/countFlowStore";
import { updateServiceChange } from "@/stores/serviceChangeStore";

import { CountSheet } from "../count/CountSheet";

interface OutgoingSheetProps {
  context: OpenSessionContext;
  onBack: () => void;
}

/** The count that ends the open session, by its seller or by someone else in their absence. */
export function OutgoingSheet({ context, onBack }: OutgoingSheetProps): ReactElement | null {
  const { account, timeline, span, change, periodKey } = context;
  const { t } = useTranslation(["handover", "count"]);
  const formatters = useNoteFormatters();
  const { getStaffName } = useShop();
  const ending = useCountFlowStore((state) => state.ending);
  const draft = useSheetDraft(account.id, periodKey, "outgoing");
  const isOwnSession = isSelling(context);
  const rules = useMemo(
    () => buildHeldStockRules(formatters, timeline, span.lines, isOwnSession),
    [formatters, isOwnSession, span.lines, timeline],
  );

  function finishCount(lines: QuantityLine[]): void {
    const count = createFinishedCount(lines);
    const isTakingOver = account.role === "seller" && !isOwnSession;
    void updateServiceChange(
      change,
      isTakingOver
        ? buildTakeOver(account.id, count)
        : { ending, outgoing: { ...count, countedBy: account.id } },
    );
  }

  const labels = isOwnSession
    ? {
        title: t("outgoing.title"),
        subtitle: t(`step.${ending}`, { step: "1" }),
        foldedLabel: t("count:held.folded", { count: rules.foldedProducts.length }),
      }
    : {
        title: t("witnessed.title", { name: getStaffName(span.session.sellerId) }),
        subtitle: t("witnessed.subtitle"),
      };

  if (!draft) return null;
  return (
    <CountSheet
      {...rules}
      {...labels}
      draft={draft}
      onBack={onBack}
      // Money from a sale made by anyone else would not be in the absent seller's takings.
      allowsSales={isOwnSession}
      zeroKey="soldOut"
      finishLabel={t("count:sheet.finish")}
      onFinish={finishCount}
    />
  );
}
