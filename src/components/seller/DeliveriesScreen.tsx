import { listChargedMovements, listStockEvents } from "@fournil/domain";
import Truck from "lucide-react-native/icons/truck";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardList, EmptyState, Screen } from "@/components/ui";
import { useMarkNoticesSeen, useSeenNoticeKeys } from "@/hooks/useSeenNotices";

import { DeliveryRow, type DeliveryItem } from "./DeliveryRow";
import { OpenSessionGate, type OpenSessionProps } from "./OpenSessionGate";
import { QueryDeliveryDialog, type Delivery } from "./QueryDeliveryDialog";

function SessionDeliveries({ timeline, span, pendingIds }: OpenSessionProps): ReactElement {
  const { t } = useTranslation("seller");
  const { ledger, productsById } = timeline;
  const [queriedDelivery, setQueriedDelivery] = useState<Delivery | null>(null);
  const [initiallySeenKeys] = useState(useSeenNoticeKeys());

  const items = useMemo(
    () =>
      listChargedMovements(ledger, span).flatMap((movement) =>
        movement.lines.map((line): DeliveryItem => ({ movement, line })),
      ),
    [ledger, span],
  );
  const eventIds = useMemo(() => listStockEvents(ledger, span).map(({ id }) => id), [ledger, span]);
  useMarkNoticesSeen(eventIds);
  const newEventIds = initiallySeenKeys ? eventIds.filter((id) => !initiallySeenKeys.has(id)) : [];

  return (
    <Screen title={t("deliveries.title")} subtitle={t("deliveries.subtitle")} back scroll={false}>
      <CardList
        data={items}
        keyExtractor={({ line }) => line.id}
        renderItem={({ item: { movement, line } }) => (
          <DeliveryRow
            movement={movement}
            line={line}
            product={productsById.get(line.productId)}
            queries={ledger.deliveryQueries.filter(({ movementId }) => movementId === line.id)}
            pendingIds={pendingIds}
            isNew={newEventIds.includes(movement.id)}
            onQuery={setQueriedDelivery}
          />
        )}
        empty={
          <EmptyState
            icon={Truck}
            title={t("deliveries.empty")}
            description={t("stock.emptyHint")}
          />
        }
        testID="delivery-list"
      />
      {queriedDelivery && (
        <QueryDeliveryDialog
          delivery={queriedDelivery}
          section={ledger.section}
          onClose={() => setQueriedDelivery(null)}
        />
      )}
    </Screen>
  );
}

export function DeliveriesScreen(): ReactElement {
  const { t } = useTranslation("seller");
  return (
    <OpenSessionGate title={t("deliveries.title")} back>
      {(openSession) => <SessionDeliveries {...openSession} />}
    </OpenSessionGate>
  );
}
