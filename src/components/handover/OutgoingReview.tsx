import { previewOutgoingCount, type QuantityLine } from "@fournil/domain";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, CardList, EmptyState, Notice, Screen, SegmentedControl } from "@/components/ui";
import { isSelling, type OpenSessionContext } from "@/hooks/count/useCountContext";
import { useMissingProducts } from "@/hooks/count/useMissingProducts";
import { useNoteFormatters } from "@/hooks/count/useNoteFormatters";
import { describeExcess } from "@/services/count/lineNotes";
import { amendCount, convertToUnbookedCount, isTakeOver } from "@/services/count/serviceChange";
import { updateServiceChange, type OutgoingCount } from "@/stores/serviceChangeStore";

import { MissingLinesSheet } from "../count/MissingLinesSheet";
import { CountedRow } from "../count/review/CountedRow";
import { FinishedAtNotice } from "./FinishedAtNotice";
import { LaterMovementsNotice } from "./LaterMovementsNotice";
import { OutgoingActions } from "./OutgoingActions";
import { useReopenConfirmation, type ReopenableCount } from "./useReopenConfirmation";

const ENDINGS = ["handover", "closing"] as const;

interface OutgoingReviewProps extends ReopenableCount {
  context: OpenSessionContext;
  count: OutgoingCount;
  onBack: () => void;
}

export function OutgoingReview(props: OutgoingReviewProps): ReactElement {
  const { context, count, isResumed, onBack, onReopen } = props;
  const { timeline, span, change } = context;
  const { t } = useTranslation(["handover", "count"]);
  const formatters = useNoteFormatters();
  const preview = useMemo(
    () => previewOutgoingCount(timeline, span.session, convertToUnbookedCount(count)),
    [count, span.session, timeline],
  );
  const { missingIds, recordRefusal } = useMissingProducts(count, preview.uncountedIds);
  const { requestReopen, dialog } = useReopenConfirmation(props);

  function addMissingLines(lines: QuantityLine[]): void {
    const { incoming } = change;
    void updateServiceChange(change, {
      outgoing: amendCount(count, lines),
      incoming: incoming && isTakeOver(change) ? amendCount(incoming, lines) : incoming,
    });
  }

  if (missingIds.length > 0) {
    return (
      <MissingLinesSheet
        context={context}
        count={count}
        productIds={missingIds}
        onFinish={addMissingLines}
      />
    );
  }

  // Once the next seller has the shelf, a later cut-off would charge their sales to this session.
  const hasSuccessor = change.incomingSellerId !== null;
  const canReopen = !hasSuccessor || (isTakeOver(change) && change.payments.length === 0);
  const reopenCount = canReopen ? requestReopen : undefined;
  const firstMovedId = preview.laterMovements[0]?.productId;
  const isStale = change.ending === "closing" && firstMovedId !== undefined;
  const rows = preview.lines.map((line) => ({
    line,
    warning: describeExcess(formatters, line, isSelling(context))?.text,
  }));
  const warningRows = rows.filter((row) => row.warning);

  const header = (
    <>
      {!hasSuccessor && (
        <SegmentedControl
          label={t("review.ending")}
          options={ENDINGS.map((value) => ({ value, label: t(`review.endings.${value}`) }))}
          value={change.ending}
          onChange={(ending) => void updateServiceChange(change, { ending })}
        />
      )}
      {isResumed && (
        <FinishedAtNotice count={count} countedBy={count.countedBy} onReopen={reopenCount} />
      )}
      <LaterMovementsNotice
        preview={preview}
        ending={change.ending}
        onRecount={reopenCount && (() => reopenCount(firstMovedId))}
      />
      {warningRows.length > 0 && (
        <Notice tone="warning">{t("review.questioned", { count: warningRows.length })}</Notice>
      )}
    </>
  );

  return (
    <Screen
      title={t("review.title")}
      subtitle={
        isSelling(context) ? t(`step.${change.ending}`, { step: "3" }) : t("witnessed.subtitle")
      }
      onBack={onBack}
      scroll={false}
      footer={
        isStale ? (
          <Button label={t("review.recountMoved")} onPress={() => onReopen(firstMovedId)} />
        ) : (
          <OutgoingActions
            context={context}
            count={count}
            isResumed={isResumed}
            onRefusal={recordRefusal}
          />
        )
      }
    >
      <CardList
        data={[...warningRows, ...rows.filter((row) => !row.warning)]}
        keyExtractor={({ line }) => line.product.id}
        renderItem={({ item }) => (
          <CountedRow
            {...item}
            onPress={reopenCount && (() => reopenCount(item.line.product.id))}
          />
        )}
        header={header}
        empty={<EmptyState title={t("count:review.empty")} />}
      />
      {dialog}
    </Screen>
  );
}
