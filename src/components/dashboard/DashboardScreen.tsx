import type { Section } from "@fournil/domain";
import CalendarIcon from "lucide-react-native/icons/calendar";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";

import { PeriodFilter } from "@/components/reports/filters/PeriodFilter";
import { SectionFilter } from "@/components/reports/filters/SectionFilter";
import { usePeriod } from "@/components/reports/filters/usePeriod";
import { SystemNotices } from "@/components/system/SystemNotices";
import { Chip, Screen, useIsWideLayout } from "@/components/ui";
import { useShop } from "@/hooks/api";

import { DashboardFigures } from "./DashboardFigures";
import { PendingDecisionList } from "./PendingDecisionList";
import { SetupGuide } from "./SetupGuide";

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(["dashboard", "reports"]);
  const isWide = useIsWideLayout();
  const { businessName } = useShop().settings;
  const selection = usePeriod({ kind: "today" });
  const [section, setSection] = useState<Section>();
  const [isPeriodExpanded, setIsPeriodExpanded] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const periodName = t(`reports:period.${selection.period.kind}`);
  const columnClass = isWide ? "flex-1" : undefined;

  function togglePeriodFilter(): void {
    setIsPeriodExpanded(!isPeriodExpanded);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const periodToggle = (
    <Chip
      icon={isPeriodExpanded ? ChevronUp : CalendarIcon}
      label={periodName}
      accessibilityLabel={t("changePeriod", { period: periodName })}
      onPress={togglePeriodFilter}
    />
  );

  return (
    <Screen
      title={t("title")}
      subtitle={selection.period.kind === "today" ? businessName : selection.rangeLabel}
      right={!isWide && periodToggle}
      width="wide"
      scrollRef={scrollRef}
    >
      <View className={isWide ? "flex-row gap-4" : "gap-1.5"}>
        {(isWide || isPeriodExpanded) && (
          <View className={columnClass}>
            <PeriodFilter selection={selection} />
          </View>
        )}
        <View className={columnClass}>
          <SectionFilter value={section} onChange={setSection} />
        </View>
      </View>
      <SetupGuide />
      <PendingDecisionList />
      <SystemNotices />
      <DashboardFigures query={{ ...selection.range, section }} />
    </Screen>
  );
}
