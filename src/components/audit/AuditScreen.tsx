import { AUDIT_ENTITIES, type AuditEntity } from "@fournil/domain";
import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow, DayPickerDialog, Screen, SelectField } from "@/components/ui";
import { useShop, useToday } from "@/hooks/api";
import type { AuditFilter } from "@/hooks/api/useAuditEntries";
import { useFormat } from "@/hooks/useFormat";

import { AuditList } from "./AuditList";

const ALL = "all";

export function AuditScreen(): ReactElement {
  const { t } = useTranslation("audit");
  const { staff } = useShop();
  const { formatDay } = useFormat();
  const today = useToday();
  const [filter, setFilter] = useState<AuditFilter>({});
  const [isDayPickerVisible, setIsDayPickerVisible] = useState(false);

  const filterControls = (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <SelectField
          label={t("filter.person")}
          options={[
            { value: ALL, label: t("filter.allPeople") },
            ...staff.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.userId ?? ALL}
          onChange={(value) => setFilter({ ...filter, userId: value === ALL ? undefined : value })}
          className="flex-1"
        />
        <SelectField<AuditEntity | typeof ALL>
          label={t("filter.kind")}
          options={[
            { value: ALL, label: t("filter.allKinds") },
            ...AUDIT_ENTITIES.map((value) => ({ value, label: t(`entities.${value}`) })),
          ]}
          value={filter.entity ?? ALL}
          onChange={(value) => setFilter({ ...filter, entity: value === ALL ? undefined : value })}
          className="flex-1"
        />
      </View>
      <ChipRow>
        <Chip
          icon={Calendar}
          label={filter.day ? formatDay(filter.day, "date") : t("filter.allDays")}
          selected={filter.day !== undefined}
          onPress={() => setIsDayPickerVisible(true)}
        />
        {Object.values(filter).some(Boolean) && (
          <Chip icon={X} label={t("filter.clear")} onPress={() => setFilter({})} />
        )}
      </ChipRow>
    </View>
  );

  return (
    <Screen title={t("title")} subtitle={t("subtitle")} back scroll={false}>
      <AuditList {...filter} header={filterControls} />
      <DayPickerDialog
        visible={isDayPickerVisible}
        value={filter.day ?? today}
        maxDay={today}
        onChange={(day) => setFilter({ ...filter, day })}
        onClose={() => setIsDayPickerVisible(false)}
      />
    </Screen>
  );
}
