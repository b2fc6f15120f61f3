import {
  groupBy,
  listStockEvents,
  type MovementView,
  type SessionSpan,
  type StockEvent,
  type Timeline,
} from "@fournil/domain";
import { router } from "expo-router";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pencil from "lucide-react-native/icons/pencil";
import Truck from "lucide-react-native/icons/truck";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, type IconComponent } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { useSeenNoticeKeys } from "@/hooks/useSeenNotices";

const EVENT_ICONS: Record<StockEvent["kind"], IconComponent> = {
  receipt: Truck,
  return: Undo2,
  reversal: Pencil,
  answer: MessageSquare,
};

const MAX_NAMED_LINE_COUNT = 2;

interface StockEventNoticesProps {
  timeline: Timeline;
  span: SessionSpan;
}

/** One notice for each kind of unseen event. The deliveries screen marks them as seen. */
export function StockEventNotices({ timeline, span }: StockEventNoticesProps): ReactElement | null {
  const { t } = useTranslation("seller");
  const { formatQuantity, formatTime } = useFormat();
  const seenKeys = useSeenNoticeKeys();
  const { ledger, productsById } = timeline;
  const events = useMemo(() => listStockEvents(ledger, span), [ledger, span]);
  if (!seenKeys) return null;

  const getName = (productId: string): string => productsById.get(productId)?.name ?? "";

  function describeLines({ lines }: MovementView): string {
    if (lines.length > MAX_NAMED_LINE_COUNT) {
      return t("notices.productCount", { quantity: formatQuantity(lines.length) });
    }
    return lines
      .map(({ productId, qty }) => `${formatQuantity(qty)} ${getName(productId)}`)
      .join(", ");
  }

  function describeEvent(event: StockEvent): { lead: string; text: string } {
    switch (event.kind) {
      case "receipt":
      case "return":
        return {
          lead: describeLines(event.movement),
          text: t(`notices.${event.kind}`, { time: formatTime(event.movement.occurredAt) }),
        };
      case "reversal":
        return {
          lead: getName(event.productId),
          text: t("notices.reversal", {
            from: formatQuantity(event.bookedQty),
            to: formatQuantity(event.correctedQty),
          }),
        };
      case "answer":
        return {
          lead: t("notices.query", { name: getName(event.query.productId) }),
          text: event.query.answer === "upheld" ? t("notices.upheld") : t("notices.declined"),
        };
    }
  }

  function renderNotice([event, ...otherEvents]: StockEvent[]): ReactElement | null {
    if (!event) return null;
    const { lead, text } = describeEvent(event);
    return (
      <Notice
        key={event.kind}
        icon={EVENT_ICONS[event.kind]}
        lead={lead}
        onPress={() => router.push("/seller/deliveries")}
        testID={`${event.kind}-notice`}
      >
        {otherEvents.length > 0 ? t("notices.withMore", { text, count: otherEvents.length }) : text}
      </Notice>
    );
  }

  const unseenEvents = events.filter(({ id }) => !seenKeys.has(id));
  return <>{[...groupBy(unseenEvents, ({ kind }) => kind).values()].map(renderNotice)}</>;
}
