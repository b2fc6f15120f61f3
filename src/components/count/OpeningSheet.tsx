import { useMemo, type ReactElement } from "react";

import { Notice } from "@/components/ui";
import type { CountContext } from "@/hooks/count/useCountContext";
import { useNoteFormatters } from "@/hooks/count/useNoteFormatters";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { closeHostedSheet } from "@/services/count/countNavigation";
import { createFinishedCount } from "@/services/count/serviceChange";
import { buildOpeningRules } from "@/services/count/sheetRules";
import { useCountFlowStore } from "@/stores/countFlowStore";

import { CountSheet } from "./CountSheet";

/** The count after a gap. It hides the last closing count, so that the seller counts first. */
export function OpeningSheet({ context }: { context: CountContext }): ReactElement | null {
  const { account, timeline, periodKey } = context;
  const formatters = useNoteFormatters();
  const { t } = formatters;
  const draft = useSheetDraft(account.id, periodKey, "opening");
  const rules = useMemo(() => buildOpeningRules(formatters, timeline), [formatters, timeline]);

  if (!draft) return null;
  return (
    <CountSheet
      {...rules}
      draft={draft}
      title={t("opening.title")}
      subtitle={t("opening.step", { step: "1" })}
      onBack={closeHostedSheet}
      header={rules.allowsBlankLines && <Notice>{t("opening.firstCount")}</Notice>}
      zeroKey="none"
      finishLabel={t("sheet.finish")}
      onFinish={(lines) => useCountFlowStore.setState({ openingCount: createFinishedCount(lines) })}
    />
  );
}
