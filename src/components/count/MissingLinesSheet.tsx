import type { QuantityLine } from "@fournil/domain";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack, Notice } from "@/components/ui";
import { convertToServerTime } from "@/hooks/api";
import type { CountContext } from "@/hooks/count/useCountContext";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { useFormat } from "@/hooks/useFormat";
import { selectProducts } from "@/services/count/sheetRules";
import type { FinishedCount } from "@/stores/serviceChangeStore";

import { CountSheet } from "./CountSheet";

interface MissingLinesSheetProps {
  context: CountContext;
  count: FinishedCount;
  productIds: string[];
  onFinish: (lines: QuantityLine[]) => void;
}

/** Asks for the lines that a finished count lacks, because their delivery was reported late. */
export function MissingLinesSheet({
  context: { account, timeline },
  count,
  productIds,
  onFinish,
}: MissingLinesSheetProps): ReactElement | null {
  const { t } = useTranslation("count");
  const { formatTime } = useFormat();
  const draft = useSheetDraft(account.id, count.id, "missing");
  const rules = useMemo(() => selectProducts(timeline, productIds), [productIds, timeline]);
  const time = formatTime(convertToServerTime(count.finishedAt));

  if (!draft) return null;
  return (
    <CountSheet
      {...rules}
      draft={draft}
      title={t("missing.title")}
      subtitle={t("title")}
      onBack={navigateBack}
      header={<Notice tone="warning">{t("missing.notice", { time })}</Notice>}
      zeroKey="none"
      finishLabel={t("sheet.finish")}
      onFinish={onFinish}
    />
  );
}
