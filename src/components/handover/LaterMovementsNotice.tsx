import { listProductNames, listUnique, type OutgoingPreview } from "@fournil/domain";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { SessionEnding } from "@/stores/serviceChangeStore";

const MAX_NAMED_PRODUCTS = 4;

interface LaterMovementsNoticeProps {
  preview: OutgoingPreview;
  ending: SessionEnding;
  onRecount?: () => void;
}

/** Says what becomes of the deliveries and returns that came after the count was finished. */
export function LaterMovementsNotice({
  preview,
  ending,
  onRecount,
}: LaterMovementsNoticeProps): ReactElement | null {
  const { t } = useTranslation(["handover", "count"]);
  const productIds = listUnique(preview.laterMovements.map((movement) => movement.productId));
  if (productIds.length === 0) return null;
  const names = listProductNames(preview.timeline, productIds.slice(0, MAX_NAMED_PRODUCTS));
  const canChoose = ending === "handover" && onRecount;

  return (
    <Notice
      tone="warning"
      icon={Truck}
      action={canChoose ? { label: t("count:review.recount"), onPress: onRecount } : undefined}
    >
      {t(`review.laterMovements.${ending}`, {
        names: productIds.length > MAX_NAMED_PRODUCTS ? `${names}…` : names,
      })}
    </Notice>
  );
}
