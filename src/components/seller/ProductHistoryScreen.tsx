import {
  buildSessionView,
  explainSessionLines,
  findStepMovement,
  type StockStep,
} from "@fournil/domain";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ExplainedLineRow } from "@/components/session/ExplainedLineRow";
import { useSessionFormatters } from "@/components/session/useSessionFormatters";
import { Button, EmptyState, RowGroup, Screen, SectionHeading, StatTile } from "@/components/ui";
import { useRecentTimeFormat } from "@/hooks/useRecentTimeFormat";
import { startQuickCount } from "@/services/count/countNavigation";

import { DeliveryQueryList } from "./DeliveryQueryList";
import { OpenSessionGate, type OpenSessionProps } from "./OpenSessionGate";
import { PriceChangeNotice } from "./PriceChangeNotice";
import { QueryDeliveryChip } from "./QueryDeliveryChip";
import { QueryDeliveryDialog, type Delivery } from "./QueryDeliveryDialog";
import { StockStepRow } from "./StockStepRow";

interface ProductHistoryProps extends OpenSessionProps {
  productId: string;
}

function ProductHistory({
  timeline,
  span,
  pendingIds,
  productId,
}: ProductHistoryProps): ReactElement {
  const { t } = useTranslation(["seller", "session"]);
  const formatters = useSessionFormatters();
  const { formatMoney, formatQuantity } = formatters;
  const formatRecentTime = useRecentTimeFormat();
  const [queriedDelivery, setQueriedDelivery] = useState<Delivery | null>(null);
  const session = useMemo(() => buildSessionView(timeline, span), [span, timeline]);
  const explainedLine = useMemo(
    () => explainSessionLines(session).find(({ line }) => line.productId === productId),
    [productId, session],
  );
  const productName = timeline.productsById.get(productId)?.name ?? t("history.title");

  if (!explainedLine) {
    return (
      <Screen title={productName} back>
        <EmptyState title={t("history.notHeld")} description={t("stock.emptyHint")} />
      </Screen>
    );
  }

  function renderStep(step: StockStep): ReactElement {
    const { recordId, writeId, kind, occurredAt } = step;
    const movement = findStepMovement(span, step);
    const isPending = pendingIds.has(writeId);
    const hasOpenQuery = session.deliveryQueries.some(
      ({ movementId, answer }) => movementId === recordId && answer === null,
    );
    const canQuery = movement && kind === "receipt" && !isPending && !hasOpenQuery;
    return (
      <StockStepRow
        key={recordId}
        step={step}
        movement={movement}
        isPending={isPending}
        action={
          canQuery && (
            <QueryDeliveryChip
              delivery={{ lineId: recordId, productName, bookedQty: movement.qty, occurredAt }}
              onPress={setQueriedDelivery}
            />
          )
        }
      />
    );
  }

  const { line } = explainedLine;
  const canCount = session.cutOffAt === null;
  return (
    <Screen
      title={productName}
      subtitle={t("history.subtitle", { price: formatMoney(line.unitPrice) })}
      back
      footer={
        canCount && (
          <Button
            label={t("history.count")}
            icon={ListChecks}
            onPress={() => startQuickCount([productId])}
          />
        )
      }
      testID="product-history"
    >
      <View className="flex-row gap-2">
        <StatTile
          label={t("history.stock")}
          value={formatQuantity(line.stock)}
          caption={t("history.countedAt", { time: formatRecentTime(line.countedAt) })}
          tone="accent"
          testID="history-stock"
        />
        <StatTile
          label={t("session:result.soldSoFar")}
          value={formatQuantity(line.sold)}
          caption={formatMoney(line.expected)}
          testID="history-sold"
        />
      </View>
      {canCount && <PriceChangeNotice timeline={timeline} lines={[line]} />}
      <SectionHeading title={t("history.heading")} detail={t("history.balance")} />
      <RowGroup>{span.stepsByProduct.get(productId)?.map(renderStep)}</RowGroup>
      <DeliveryQueryList session={session} pendingIds={pendingIds} productId={productId} />
      <SectionHeading title={t("session:result.expectedSoFar")} />
      <RowGroup>
        <ExplainedLineRow {...explainedLine} formatters={formatters} />
      </RowGroup>
      {queriedDelivery && (
        <QueryDeliveryDialog
          delivery={queriedDelivery}
          section={session.section}
          onClose={() => setQueriedDelivery(null)}
        />
      )}
    </Screen>
  );
}

/** Everything that happened to one product in the open session, with a running balance. */
export function ProductHistoryScreen({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation("seller");
  return (
    <OpenSessionGate title={t("history.title")} back>
      {(openSession) => <ProductHistory {...openSession} productId={productId} />}
    </OpenSessionGate>
  );
}
