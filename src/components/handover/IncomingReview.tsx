import { previewIncomingCount } from "@fournil/domain";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack, Screen } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useMissingProducts } from "@/hooks/count/useMissingProducts";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { addCountLines, convertToUnbookedCount } from "@/services/count/serviceChange";
import { updateServiceChange, type FinishedCount } from "@/stores/serviceChangeStore";

import { MissingLinesSheet } from "../count/MissingLinesSheet";
import { IncomingReviewList } from "../count/review/IncomingReviewList";
import type { IncomingStepProps } from "./CheckSheet";
import { FinishedAtNotice } from "./FinishedAtNotice";
import { IncomingActions } from "./IncomingActions";
import { useReopenConfirmation } from "./useReopenConfirmation";

interface IncomingReviewProps extends IncomingStepProps {
  count: FinishedCount;
  isResumed: boolean;
}

export function IncomingReview({
  context,
  handoverTimeline,
  sellerId,
  count,
  isResumed,
}: IncomingReviewProps): ReactElement {
  const { change } = context;
  const { t } = useTranslation("handover");
  const name = useShop().getStaffName(sellerId);
  const draft = useSheetDraft(sellerId, change.periodKey, "check");
  const preview = useMemo(
    () => previewIncomingCount(handoverTimeline, sellerId, convertToUnbookedCount(count)),
    [count, handoverTimeline, sellerId],
  );
  const { missingIds, recordRefusal } = useMissingProducts(count, preview.uncountedIds);

  function reopenCheck(productId?: string): void {
    if (productId) draft?.moveCursor(productId);
    void updateServiceChange(change, { incoming: null });
  }
  const { requestReopen, dialog } = useReopenConfirmation({
    count,
    isResumed,
    onReopen: reopenCheck,
  });
  // A seller with takings has been selling from the shelf, so it can no longer be checked.
  const reopenCount = change.payments.length === 0 ? requestReopen : undefined;

  if (missingIds.length > 0) {
    return (
      <MissingLinesSheet
        context={context}
        count={count}
        productIds={missingIds}
        onFinish={(lines) =>
          void updateServiceChange(change, { incoming: addCountLines(count, lines) })
        }
      />
    );
  }

  return (
    <Screen
      title={t("check.reviewTitle")}
      subtitle={t("check.subtitle", { name })}
      onBack={isResumed ? navigateBack : reopenCheck}
      scroll={false}
      footer={
        <IncomingActions
          context={context}
          sellerId={sellerId}
          count={count}
          onRefusal={recordRefusal}
        />
      }
    >
      <IncomingReviewList
        preview={preview}
        queries={change.queries}
        onChangeQueries={(queries) => void updateServiceChange(change, { queries })}
        header={
          isResumed && (
            <FinishedAtNotice count={count} countedBy={sellerId} onReopen={reopenCount} />
          )
        }
        onPressLine={reopenCount}
      />
      {dialog}
    </Screen>
  );
}
