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
import { useSessionWording } from "@/components/session/useSessionWording";
import { Button, EmptyState, RowGroup, Screen, SectionHeading, StatTile } from "@/components/ui";
import { useRecentTimeFormat } from "@/hooks/useRecentTimeFormat";
import { startQuickCount } from "@/services/count/countNavigation";

import { DeliveryQueryList } from "./DeliveryQueryList";
import { OpenSessionGate, type OpenSessionProps } from "./OpenSessionGate";
import { PriceChangeNotice } from "./PriceChangeNotice";
import { QueryDeliveryChip } from "./QueryDeliveryChip";
import { QueryDeliveryDialog, type Delivery } from "./QueryDeliveryDialog";
import { StockStepRow } from "./StockStepRow";

interface ProductStoryProps extends OpenSessionProps {
  productId: string;
}

function ProductStory({ timeline, span, pendingIds, productId }: ProductStoryProps): ReactElement {
  const { t } = useTranslation(["seller", "session"]);
  const wording = useSessionWording();
  const { formatMoney, formatQuantity } = wording;
  const formatRecentTime = useRecentTimeFormat();
  const [queriedDelivery, setQueriedDelivery] = useState<Delivery | null>(null);
  const session = useMemo(() => buildSessionView(timeline, span), [span, timeline]);
  const explainedLine = useMemo(
    () => explainSessionLines(session).find(({ line }) => line.productId === productId),
    [productId, session],
  );
  const productName = timeline.productsById.get(productId)?.name ?? t("story.title");

  if (!explainedLine) {
    return (
      <Screen title={productName} back>
        <EmptyState title={t("story.notHeld")} description={t("stock.emptyHint")} />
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
      subtitle={t("story.subtitle", { price: formatMoney(line.unitPrice) })}
      back
      footer={
        canCount && (
          <Button
            label={t("story.count")}
            icon={ListChecks}
            onPress={() => startQuickCount([productId])}
          />
        )
      }
      testID="product-story"
    >
      <View className="flex-row gap-2">
        <StatTile
          label={t("story.stock")}
          value={formatQuantity(line.stock)}
          caption={t("story.countedAt", { time: formatRecentTime(line.countedAt) })}
          tone="accent"
          testID="story-stock"
        />
        <StatTile
          label={t("session:result.soldSoFar")}
          value={formatQuantity(line.sold)}
          caption={formatMoney(line.expected)}
          testID="story-sold"
        />
      </View>
      {canCount && <PriceChangeNotice timeline={timeline} lines={[line]} />}
      <SectionHeading title={t("story.heading")} detail={t("story.balance")} />
      <RowGroup>{span.stepsByProduct.get(productId)?.map(renderStep)}</RowGroup>
      <DeliveryQueryList session={session} pendingIds={pendingIds} productId={productId} />
      <SectionHeading title={t("session:result.expectedSoFar")} />
      <RowGroup>
        <ExplainedLineRow {...explainedLine} wording={wording} />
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
export function ProductStoryScreen({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation("seller");
  return (
    <OpenSessionGate title={t("story.title")} back>
      {(openSession) => <ProductStory {...openSession} productId={productId} />}
    </OpenSessionGate>
  );
}
