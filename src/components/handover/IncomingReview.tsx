import { previewIncomingCount, type QuantityLine } from "@fournil/domain";
import UserPen from "lucide-react-native/icons/user-pen";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, navigateBack, Screen } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useMissingProducts } from "@/hooks/count/useMissingProducts";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import {
  amendCount,
  convertToUnbookedCount,
  isIncomingBooked,
} from "@/services/count/serviceChange";
import { updateServiceChange, type FinishedCount } from "@/stores/serviceChangeStore";

import { MissingLinesSheet } from "../count/MissingLinesSheet";
import { IncomingReviewList } from "../count/review/IncomingReviewList";
import { SplitOffer } from "../count/review/SplitOffer";
import type { IncomingStepProps } from "./CheckSheet";
import { FinishedAtNotice } from "./FinishedAtNotice";
import { IncomingActions } from "./IncomingActions";
import { useReopenConfirmation } from "./useReopenConfirmation";

interface IncomingReviewProps extends IncomingStepProps {
  count: FinishedCount;
  isResumed: boolean;
  /** For a seller who picked the wrong name. */
  onChangeSeller?: () => void;
}

export function IncomingReview({
  context,
  handoverTimeline,
  sellerId,
  count,
  isResumed,
  onChangeSeller,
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
  // After a lost response the count is booked, and signing again must repeat it exactly.
  const isBooked = isIncomingBooked(context.timeline, change);
  // A seller with takings has been selling from the shelf, so it can no longer be checked.
  const reopenCount = isBooked || change.payments.length > 0 ? undefined : requestReopen;

  function saveLines(lines: QuantityLine[]): void {
    void updateServiceChange(change, { incoming: amendCount(count, lines) });
  }

  if (missingIds.length > 0) {
    return (
      <MissingLinesSheet
        context={context}
        count={count}
        productIds={missingIds}
        onFinish={saveLines}
      />
    );
  }

  return (
    <Screen
      title={t("check.reviewTitle")}
      subtitle={t("check.subtitle", { name })}
      onBack={isResumed || isBooked ? navigateBack : reopenCheck}
      right={
        onChangeSeller &&
        !isBooked && (
          <IconButton
            icon={UserPen}
            label={t("check.changeSeller", { name })}
            onPress={onChangeSeller}
            className="-mx-2"
          />
        )
      }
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
        renderActions={(difference) =>
          !isBooked && <SplitOffer difference={difference} onAccept={(line) => saveLines([line])} />
        }
        onPressLine={reopenCount}
      />
      {dialog}
    </Screen>
  );
}
