import Calendar from "lucide-react-native/icons/calendar";
import User from "lucide-react-native/icons/user";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Chip,
  ChipRow,
  Dialog,
  ListRow,
  RangePickerDialog,
  RowGroup,
  SegmentedControl,
} from "@/components/ui";
import { useShop, useToday } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import type { SessionFilterState } from "./useSessionFilters";

const STATE_OPTIONS = ["handed_over", "validated", "closed", "open", "all"] as const;

function ActiveFilterChip({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation("review");
  return (
    <Chip
      label={label}
      icon={X}
      tone="accent"
      accessibilityLabel={t("filters.remove", { label })}
      onPress={onRemove}
    />
  );
}

export function SessionFilterBar({ filters, updateFilters }: SessionFilterState): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const { staff, getStaffName } = useShop();
  const { formatDay } = useFormat();
  const today = useToday();
  const [openPicker, setOpenPicker] = useState<"seller" | "days" | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const { state, section, sellerId, from, to } = filters;
  const rangeLabel = (from === to ? [from] : [from, to])
    .map((day) => (day ? formatDay(day) : "…"))
    .join(" – ");

  function selectSeller(id: string): void {
    closePicker();
    updateFilters({ sellerId: id });
  }

  return (
    <View className="gap-1">
      <SegmentedControl
        label={t("filters.state")}
        options={STATE_OPTIONS.map((value) => ({ value, label: t(`filters.states.${value}`) }))}
        value={state ?? "all"}
        onChange={(value) => updateFilters({ state: value === "all" ? undefined : value })}
      />
      <ChipRow>
        {sellerId ? (
          <ActiveFilterChip
            label={getStaffName(sellerId)}
            onRemove={() => updateFilters({ sellerId: undefined })}
          />
        ) : (
          <Chip label={t("filters.seller")} icon={User} onPress={() => setOpenPicker("seller")} />
        )}
        {from || to ? (
          <ActiveFilterChip
            label={rangeLabel}
            onRemove={() => updateFilters({ from: undefined, to: undefined })}
          />
        ) : (
          <Chip label={t("filters.days")} icon={Calendar} onPress={() => setOpenPicker("days")} />
        )}
        {section && (
          <ActiveFilterChip
            label={t(`common:sections.${section}`)}
            onRemove={() => updateFilters({ section: undefined })}
          />
        )}
      </ChipRow>
      <Dialog visible={openPicker === "seller"} title={t("filters.seller")} onClose={closePicker}>
        <RowGroup>
          <ListRow title={t("filters.everyone")} onPress={closePicker} />
          {staff
            .filter(({ role }) => role === "seller")
            .map((seller) => (
              <ListRow
                key={seller.id}
                title={seller.name}
                subtitle={seller.section && t(`common:sections.${seller.section}`)}
                onPress={() => selectSeller(seller.id)}
              />
            ))}
        </RowGroup>
      </Dialog>
      <RangePickerDialog
        visible={openPicker === "days"}
        value={{ from: from ?? today, to: to ?? today }}
        maxDay={today}
        onChange={updateFilters}
        onClose={closePicker}
      />
    </View>
  );
}
