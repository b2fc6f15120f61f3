import type { SessionLine, Timeline } from "@fournil/domain";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { startQuickCount } from "@/services/count/countNavigation";

interface PriceChangeNoticeProps {
  timeline: Timeline;
  lines: SessionLine[];
}

/** Asks for a quick count of the `lines` whose price changed, until they have had one. */
export function PriceChangeNotice({
  timeline,
  lines,
}: PriceChangeNoticeProps): ReactElement | null {
  const { t } = useTranslation("seller");
  const { formatMoney } = useFormat();
  const repricedLines = lines.filter((line) => line.awaitsQuickCount);
  const [firstLine] = repricedLines;
  if (!firstLine) return null;

  const count = repricedLines.length;
  const name = timeline.productsById.get(firstLine.productId)?.name ?? "";
  return (
    <Notice
      tone="warning"
      icon={Tag}
      lead={t("notices.priceChange", { count, name, price: formatMoney(firstLine.unitPrice) })}
      onPress={() => startQuickCount(repricedLines.map((line) => line.productId))}
      testID="price-change-notice"
    >
      {t("notices.priceChangeRequest", { count })}
    </Notice>
  );
}
