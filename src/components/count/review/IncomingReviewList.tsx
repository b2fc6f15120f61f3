import type {
  CountDifference,
  CountedLine,
  IncomingPreview,
  WaitingDelivery,
} from "@fournil/domain";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { CardList, EmptyState, Notice, Text } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useNoteFormatters } from "@/hooks/count/useNoteFormatters";
import { describeDifference, describeWaitingDeliveries } from "@/services/count/lineNotes";
import type { DraftQuery } from "@/stores/serviceChangeStore";

import { DeliveryQueryForm } from "../../seller/DeliveryQueryForm";
import { CorrectionsNotice } from "../CorrectionsNotice";
import { CountedRow } from "./CountedRow";
import { DeliveryRow } from "./DeliveryRow";

type ReviewRow = { key: string } & (
  | { kind: "heading"; group: "differences" | "deliveries" | "counted" }
  | { kind: "differences"; difference: CountDifference }
  | { kind: "deliveries"; delivery: WaitingDelivery }
  | { kind: "counted"; line: CountedLine }
);

interface IncomingReviewListProps {
  preview: IncomingPreview;
  queries: DraftQuery[];
  onChangeQueries: (queries: DraftQuery[]) => void;
  header?: ReactNode;
  renderActions?: (difference: CountDifference) => ReactNode;
  onPressLine?: (productId: string) => void;
}

function listRows({ differences, deliveries, lines }: IncomingPreview): ReviewRow[] {
  const differingIds = new Set(differences.map(({ product }) => product.id));
  const groups: Exclude<ReviewRow, { kind: "heading" }>[][] = [
    differences.map((difference) => ({
      kind: "differences",
      key: difference.product.id,
      difference,
    })),
    deliveries.map((delivery) => ({ kind: "deliveries", key: delivery.id, delivery })),
    lines
      .filter(({ product }) => !differingIds.has(product.id))
      .map((line) => ({ kind: "counted", key: line.product.id, line })),
  ];
  return groups.flatMap((rows): ReviewRow[] => {
    const group = rows[0]?.kind;
    return group ? [{ kind: "heading", key: group, group }, ...rows] : [];
  });
}

/** What an incoming seller signs for: the differences, the waiting deliveries and the other lines. */
export function IncomingReviewList(props: IncomingReviewListProps): ReactElement {
  const { preview, queries, onChangeQueries, header, renderActions, onPressLine } = props;
  const formatters = useNoteFormatters();
  const { t, formatQuantity } = formatters;
  const { getStaffName } = useShop();
  const [queriedDelivery, setQueriedDelivery] = useState<WaitingDelivery | null>(null);

  function saveQuery(query: DraftQuery): void {
    const otherQueries = queries.filter(({ movementId }) => movementId !== query.movementId);
    onChangeQueries([...otherQueries, query]);
  }

  function describeRow({ product, qty, stock }: CountDifference): string {
    const text = t("review.difference", {
      name: getStaffName(preview.previousSellerId),
      expectedQty: formatQuantity(stock.qty),
      difference: describeDifference(formatters, product, stock.qty, qty),
    });
    const deliveryNote = describeWaitingDeliveries(formatters, stock, qty);
    return deliveryNote?.suggestion ? `${text} · ${deliveryNote.text}` : text;
  }

  function renderLine(line: CountedLine, warning?: string): ReactElement {
    const onPress = onPressLine && (() => onPressLine(line.product.id));
    return <CountedRow line={line} warning={warning} onPress={onPress} />;
  }

  function renderRow({ item: row }: { item: ReviewRow }): ReactElement {
    switch (row.kind) {
      case "heading":
        return (
          <View className="bg-panel px-3.5 py-2">
            <Text role="heading" aria-level={2} variant="label" weight="semibold" tone="muted">
              {t(`review.${row.group}`)}
            </Text>
          </View>
        );
      case "differences":
        return (
          <View testID="review-difference">
            {renderLine(row.difference, describeRow(row.difference))}
            {renderActions?.(row.difference)}
          </View>
        );
      case "deliveries":
        return (
          <DeliveryRow
            delivery={row.delivery}
            claimedQty={queries.find(({ movementId }) => movementId === row.key)?.content.qty}
            onQuery={() => setQueriedDelivery(row.delivery)}
          />
        );
      case "counted":
        return renderLine(row.line);
    }
  }

  const isMatching = preview.previousSellerId !== null && preview.differences.length === 0;
  return (
    <>
      <CardList
        data={listRows(preview)}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        header={
          <>
            {header}
            {isMatching && <Notice tone="good">{t("review.matches")}</Notice>}
            <CorrectionsNotice count={preview.differences.length} />
          </>
        }
        empty={<EmptyState title={t("review.empty")} />}
      />
      {queriedDelivery && (
        <DeliveryQueryForm
          delivery={{
            productName: queriedDelivery.product.name,
            bookedQty: queriedDelivery.bookedQty,
            occurredAt: queriedDelivery.batch.occurredAt,
          }}
          onSubmit={(content) => saveQuery({ movementId: queriedDelivery.id, content })}
          onClose={() => setQueriedDelivery(null)}
        />
      )}
    </>
  );
}
