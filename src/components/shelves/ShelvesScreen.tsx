import { SECTIONS } from "@fournil/domain";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LiveBadge } from "@/components/offline/LiveBadge";
import { QueryFallback } from "@/components/shell/QueryFallback";
import { Screen, SegmentedControl } from "@/components/ui";
import { useSectionTimeline } from "@/hooks/api";

import { StockList } from "./StockList";

/** Who is on duty in the section of the route's `section` parameter, and what they hold. */
export function ShelvesScreen({ back }: { back?: boolean }): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((value) => value === params.section) ?? SECTIONS[0];
  const { timeline, query } = useSectionTimeline(section);

  return (
    <Screen
      title={t("shelves.title")}
      subtitle={t("shelves.subtitle")}
      back={back}
      right={<LiveBadge />}
      scroll={false}
      testID="shelves"
    >
      <SegmentedControl
        label={t("common:section")}
        options={SECTIONS.map((value) => ({ value, label: t(`common:sections.${value}`) }))}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {timeline ? <StockList key={section} timeline={timeline} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
