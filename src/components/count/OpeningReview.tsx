import { DomainError, previewIncomingCount, type CountDifference } from "@fournil/domain";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen, showToast } from "@/components/ui";
import { useQueueWrite } from "@/hooks/api";
import { useAsyncAction } from "@/hooks/count/useAsyncAction";
import type { CountContext } from "@/hooks/count/useCountContext";
import { useMissingProducts } from "@/hooks/count/useMissingProducts";
import { useQueueDrafts } from "@/hooks/count/useQueueDrafts";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { closeHostedSheet } from "@/services/count/countNavigation";
import { amendCount, convertToUnbookedCount } from "@/services/count/serviceChange";
import { useCountFlowStore } from "@/stores/countFlowStore";
import type { DraftQuery, FinishedCount } from "@/stores/serviceChangeStore";

import { MissingLinesSheet } from "./MissingLinesSheet";
import { DifferenceActions } from "./review/DifferenceActions";
import { IncomingReviewList } from "./review/IncomingReviewList";

export interface OpeningAnswers {
  /** The differing figures that the seller has confirmed, by product id. */
  confirmedQuantities: Record<string, number>;
  queries: DraftQuery[];
}

interface OpeningReviewProps {
  context: CountContext;
  count: FinishedCount;
  answers: OpeningAnswers;
  onAnswer: (answers: OpeningAnswers) => void;
}

function setOpeningCount(openingCount: FinishedCount | null): void {
  useCountFlowStore.setState({ openingCount });
}

function returnToSheet(): void {
  setOpeningCount(null);
}

export function OpeningReview({
  context,
  count,
  answers,
  onAnswer,
}: OpeningReviewProps): ReactElement {
  const { account, timeline, periodKey } = context;
  const { t } = useTranslation("count");
  const getErrorMessage = useErrorMessage();
  const queueWrite = useQueueWrite();
  const { queueQueries } = useQueueDrafts();
  const draft = useSheetDraft(account.id, periodKey, "opening");
  const preview = useMemo(
    () => previewIncomingCount(timeline, account.id, convertToUnbookedCount(count)),
    [account.id, count, timeline],
  );
  const { missingIds, recordRefusal } = useMissingProducts(count, preview.uncountedIds);
  useHardwareBack(returnToSheet);

  async function openSession(): Promise<void> {
    const { section } = timeline.ledger;
    await queueWrite({
      section,
      recordedAt: count.finishedAt,
      awaitResponse: true,
      write: { route: "openSession", body: { id: count.id, counts: count.counts } },
    });
    draft?.clear();
    closeHostedSheet();
    showToast(t("opening.opened"));
    await queueQueries(answers.queries, section);
  }

  const opening = useAsyncAction(openSession, (error) => {
    recordRefusal(error);
    const isConflict = error instanceof DomainError && error.code === "session_already_open";
    if (isConflict) router.replace("/seller/take-over");
    else showToast(getErrorMessage(error), "error");
  });

  function isConfirmed({ product, qty }: CountDifference): boolean {
    return answers.confirmedQuantities[product.id] === qty;
  }

  function confirmDifference({ product, qty }: CountDifference): void {
    const confirmedQuantities = { ...answers.confirmedQuantities, [product.id]: qty };
    onAnswer({ ...answers, confirmedQuantities });
  }

  function recountDifference({ product }: CountDifference): void {
    draft?.setEntry(product.id, null);
    draft?.moveCursor(product.id);
    returnToSheet();
  }

  if (missingIds.length > 0) {
    return (
      <MissingLinesSheet
        context={context}
        count={count}
        productIds={missingIds}
        onFinish={(lines) => setOpeningCount(amendCount(count, lines))}
      />
    );
  }

  const unconfirmedCount = preview.differences.filter((line) => !isConfirmed(line)).length;
  return (
    <Screen
      title={t("opening.reviewTitle")}
      subtitle={t("opening.step", { step: "2" })}
      onBack={returnToSheet}
      scroll={false}
      footer={
        <Button
          label={t("opening.submit")}
          onPress={opening.run}
          loading={opening.isPending}
          disabledReason={
            unconfirmedCount > 0 ? t("opening.unconfirmed", { count: unconfirmedCount }) : undefined
          }
        />
      }
    >
      <IncomingReviewList
        preview={preview}
        queries={answers.queries}
        onChangeQueries={(queries) => onAnswer({ ...answers, queries })}
        renderActions={(difference) => (
          <DifferenceActions
            qty={difference.qty}
            isConfirmed={isConfirmed(difference)}
            onRecount={() => recountDifference(difference)}
            onConfirm={() => confirmDifference(difference)}
          />
        )}
      />
    </Screen>
  );
}
