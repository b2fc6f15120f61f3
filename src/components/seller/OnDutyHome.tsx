import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountNotices } from "@/components/count/CountNotices";
import { Button, ListRow, RowGroup } from "@/components/ui";
import { startOutgoingCount, startQuickCount } from "@/services/count/countNavigation";

import { DutySummary } from "./DutySummary";
import type { OpenSessionProps } from "./OpenSessionGate";
import { PriceChangeNotice } from "./PriceChangeNotice";
import { SessionNotices } from "./SessionNotices";
import { StockEventNotices } from "./StockEventNotices";
import { StockList } from "./StockList";

export function OnDutyHome({ timeline, span, pendingIds }: OpenSessionProps): ReactElement {
  const { t } = useTranslation("seller");
  // The first paint omits what is outside the viewport or needs another request.
  const hasPainted = useDeferredValue(true, false);

  const header = (
    <>
      <DutySummary timeline={timeline} span={span} pendingIds={pendingIds} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t("home.quickCount")}
          icon={ListChecks}
          variant="outline"
          onPress={() => startQuickCount()}
          className="min-w-[40%] max-w-full grow"
        />
        <Button
          label={t("home.handOver")}
          icon={ArrowLeftRight}
          variant="dark"
          onPress={() => startOutgoingCount("handover")}
          className="min-w-[40%] max-w-full grow"
        />
      </View>
      <CountNotices />
      <PriceChangeNotice timeline={timeline} lines={span.lines} />
      <StockEventNotices timeline={timeline} span={span} />
      {hasPainted && <SessionNotices />}
    </>
  );

  const footer = hasPainted && (
    <RowGroup>
      <ListRow title={t("deliveries.title")} onPress={() => router.push("/seller/deliveries")} />
      <ListRow
        title={t("home.closing")}
        subtitle={t("home.closingHint")}
        onPress={() => startOutgoingCount("closing")}
      />
    </RowGroup>
  );

  return (
    <StockList
      timeline={timeline}
      span={span}
      pendingIds={pendingIds}
      header={header}
      footer={footer}
    />
  );
}
