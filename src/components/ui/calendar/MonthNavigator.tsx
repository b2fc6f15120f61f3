import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLanguage } from "@/locales";
import { formatDay } from "@/utils/formatDay";

import { IconButton } from "../controls/IconButton";
import type { IconComponent } from "../display/Icon";
import { Text } from "../text/Text";
import { addMonths, type DayLimits } from "./calendarDays";

const MONTHS_PER_YEAR = 12;

interface MonthNavigatorProps extends DayLimits {
  /** "YYYY-MM". */
  month: string;
  onChange: (month: string) => void;
  showYearButtons?: boolean;
}

/** A month's name between previous and next buttons. */
export function MonthNavigator({
  month,
  onChange,
  showYearButtons = false,
  ...limits
}: MonthNavigatorProps): ReactElement {
  const { t } = useTranslation("ui");
  const language = useLanguage();

  function renderButton(monthCount: number, icon: IconComponent, label: string): ReactElement {
    const targetMonth = addMonths(month, monthCount, limits);
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={targetMonth === month}
        onPress={() => onChange(targetMonth)}
      />
    );
  }

  return (
    <View className="flex-row items-center">
      {showYearButtons && renderButton(-MONTHS_PER_YEAR, ChevronsLeft, t("calendar.previousYear"))}
      {renderButton(-1, ChevronLeft, t("calendar.previousMonth"))}
      <Text aria-live="polite" weight="semibold" align="center" className="flex-1">
        {formatDay(month, language, "month")}
      </Text>
      {renderButton(1, ChevronRight, t("calendar.nextMonth"))}
      {showYearButtons && renderButton(MONTHS_PER_YEAR, ChevronsRight, t("calendar.nextYear"))}
    </View>
  );
}
