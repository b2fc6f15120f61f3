import { computeStock, type StockLine, type Timeline } from "@fournil/domain";
import Truck from "lucide-react-native/icons/truck";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountNotices } from "@/components/count/CountNotices";
import { CardList, ListRow, RowGroup, SectionHeading, Text } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useRecentSessions } from "@/hooks/api/useOwnSession";
import { useFormat } from "@/hooks/useFormat";
import { useRecentTimeFormat } from "@/hooks/useRecentTimeFormat";

import { NextStep, type OffDutyState } from "./NextStep";
import { SessionNotices } from "./SessionNotices";
import { SessionRow } from "./SessionRow";
import { StockEventNotices } from "./StockEventNotices";

interface OffDutyHomeProps {
  timeline: Timeline;
  duty: OffDutyState;
}

function LastSession({ duty }: { duty: OffDutyState }): ReactElement | null {
  const { t } = useTranslation("seller");
  const [latestSession] = useRecentSessions();
  const session =
    duty.kind === "outgoing_handover"
      ? { ...duty.span.session, totals: duty.span.totals }
      : latestSession;
  if (!session) return null;

  return (
    <>
      <SectionHeading title={t("home.lastSession")} />
      <RowGroup>
        <SessionRow session={session} />
      </RowGroup>
    </>
  );
}

/** Names no quantity on the shelf, because the seller must count it before seeing the last count. */
function WaitingSummary({
  timeline,
  lines,
}: {
  timeline: Timeline;
  lines: StockLine[];
}): ReactElement {
  const { t } = useTranslation("seller");
  const formatRecentTime = useRecentTimeFormat();
  const { getStaffName } = useShop();
  const lastSession = timeline.ledger.sessions.at(-1);
  const shelfProductCount = lines.filter(({ qty }) => qty > 0).length;
  const hasDeliveries = lines.some(({ unassignedQty }) => unassignedQty > 0);

  const shelfText =
    lastSession?.cutOffAt && shelfProductCount > 0
      ? t("waiting.shelf", {
          count: shelfProductCount,
          name: getStaffName(lastSession.sellerId),
          time: formatRecentTime(lastSession.cutOffAt),
        })
      : t("waiting.emptyShelf");

  return (
    <>
      <SectionHeading title={t("waiting.title")} />
      <Text variant="label" tone="muted">
        {shelfText} {hasDeliveries ? t("waiting.deliveries") : t("waiting.noDeliveries")}
      </Text>
    </>
  );
}

export function OffDutyHome({ timeline, duty }: OffDutyHomeProps): ReactElement {
  const { formatMoney, formatQuantity } = useFormat();
  const canStartSession = duty.kind === "vacant" || duty.kind === "incoming_handover";
  const { lines } = useMemo(() => computeStock(timeline), [timeline]);
  const waitingLines = canStartSession ? lines.filter((line) => line.unassignedQty > 0) : [];

  function renderWaitingLine({ productId, unassignedQty }: StockLine): ReactElement {
    const product = timeline.productsById.get(productId);
    return (
      <ListRow
        icon={Truck}
        iconTone="info"
        title={product?.name ?? ""}
        subtitle={product && formatMoney(product.unitPrice)}
        right={
          <Text variant="title" tabular>
            {formatQuantity(unassignedQty)}
          </Text>
        }
        testID="waiting-row"
      />
    );
  }

  return (
    <CardList
      data={waitingLines}
      keyExtractor={({ productId }) => productId}
      renderItem={({ item }) => renderWaitingLine(item)}
      header={
        <>
          <NextStep duty={duty} />
          <CountNotices />
          {duty.kind === "outgoing_handover" && (
            <StockEventNotices timeline={timeline} span={duty.span} />
          )}
          <SessionNotices />
          {canStartSession && <WaitingSummary timeline={timeline} lines={lines} />}
        </>
      }
      footer={<LastSession duty={duty} />}
    />
  );
}
