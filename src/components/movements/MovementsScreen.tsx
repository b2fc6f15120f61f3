import { SECTIONS, type Section } from "@fournil/domain";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Calendar from "lucide-react-native/icons/calendar";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import {
  CardList,
  DayPickerDialog,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  SegmentedControl,
} from "@/components/ui";
import { useToday } from "@/hooks/api";
import { useDayMovements } from "@/hooks/api/useMovements";
import { useFormat } from "@/hooks/useFormat";

import { MovementRow } from "./MovementRow";
import { NewMovementTiles } from "./NewMovementTiles";
import { UnassignedNotice } from "./UnassignedNotice";

/** A day's receipts and returns: the clerk's home. */
export function MovementsScreen({ back }: { back?: boolean }): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  const { formatDay } = useFormat();
  const today = useToday();
  // Null follows the current day across midnight.
  const [earlierDay, setEarlierDay] = useState<string | null>(null);
  const [isPickingDay, setIsPickingDay] = useState(false);
  const [sectionFilter, setSectionFilter] = useState<Section | "all">("all");
  const day = earlierDay ?? today;
  const { movements, query } = useDayMovements(day);
  const visibleMovements = movements.filter(
    ({ section }) => sectionFilter === "all" || section === sectionFilter,
  );

  const header = (
    <>
      {earlierDay ? (
        <Notice
          icon={Calendar}
          action={{ label: t("home.backToToday"), onPress: () => setEarlierDay(null) }}
        >
          {t("home.earlierDay")}
        </Notice>
      ) : (
        <>
          <NewMovementTiles />
          {SECTIONS.map((section) => (
            <UnassignedNotice key={section} section={section} />
          ))}
        </>
      )}
      <SegmentedControl
        label={t("common:section")}
        options={[
          { value: "all", label: t("common:all") },
          ...SECTIONS.map((value) => ({ value, label: t(`common:sections.${value}`) })),
        ]}
        value={sectionFilter}
        onChange={setSectionFilter}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={ArrowDownUp}
      title={t(earlierDay ? "home.emptyDay" : "home.emptyToday")}
      description={earlierDay ? undefined : t("home.emptyHint")}
    />
  );
  const isIncomplete = query.isError && !query.data && visibleMovements.length > 0;

  return (
    <Screen
      title={t(earlierDay ? "home.title" : "home.todayTitle")}
      subtitle={formatDay(day, earlierDay ? "full" : "long")}
      back={back}
      right={
        <IconButton
          icon={Calendar}
          label={t("home.chooseDay")}
          onPress={() => setIsPickingDay(true)}
        />
      }
      scroll={false}
      testID="movements"
    >
      <CardList
        data={visibleMovements}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MovementRow movement={item} />}
        header={header}
        empty={query.data ? emptyState : <QueryFallback query={query} />}
        footer={isIncomplete && <Notice tone="neutral">{t("home.incomplete")}</Notice>}
      />
      <DayPickerDialog
        visible={isPickingDay}
        value={day}
        maxDay={today}
        onChange={(value) => setEarlierDay(value === today ? null : value)}
        onClose={() => setIsPickingDay(false)}
      />
    </Screen>
  );
}
