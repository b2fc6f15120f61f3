import type { QuantityLine } from "@fournil/domain";
import { useMemo, type ReactElement } from "react";

import { showToast } from "@/components/ui";
import { createId, useQueueWrite } from "@/hooks/api";
import { useAsyncAction } from "@/hooks/count/useAsyncAction";
import type { OpenSessionContext } from "@/hooks/count/useCountContext";
import { useNoteFormatters } from "@/hooks/count/useNoteFormatters";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { buildHeldStockRules, selectProducts } from "@/services/count/sheetRules";

import { CountSheet } from "./CountSheet";

interface QuickCountSheetProps {
  context: OpenSessionContext;
  /** The only products to count. Memoize it. */
  productIds?: string[];
  onClose: () => void;
}

export function QuickCountSheet({
  context,
  productIds,
  onClose,
}: QuickCountSheetProps): ReactElement | null {
  const { account, timeline, span, periodKey } = context;
  const formatters = useNoteFormatters();
  const { t } = formatters;
  const getErrorMessage = useErrorMessage();
  const queueWrite = useQueueWrite();
  // A count of chosen products has a draft of its own, named after the first of them.
  const draft = useSheetDraft(account.id, periodKey, "quick", ...(productIds?.slice(0, 1) ?? []));
  const rules = useMemo(
    () => ({
      ...buildHeldStockRules(formatters, timeline, span.lines, true),
      ...(productIds && selectProducts(timeline, productIds)),
    }),
    [formatters, productIds, span.lines, timeline],
  );

  async function saveCount(counts: QuantityLine[]): Promise<void> {
    const { id, section } = span.session;
    await queueWrite({
      section,
      write: { route: "recordQuickCount", params: { id }, body: { id: createId(), counts } },
    });
    onClose();
    draft?.clear();
    showToast(t("quick.saved"));
  }
  const saving = useAsyncAction(saveCount, (error) => showToast(getErrorMessage(error), "error"));

  if (!draft) return null;
  return (
    <CountSheet
      {...rules}
      draft={draft}
      title={t("quick.title")}
      subtitle={t("quick.subtitle")}
      onBack={onClose}
      foldedLabel={t("held.folded", { count: rules.foldedProducts.length })}
      allowsBlankLines
      allowsSales
      zeroKey="soldOut"
      emptyError={t("quick.empty")}
      finishLabel={t("quick.finish")}
      onFinish={saving.run}
    />
  );
}
