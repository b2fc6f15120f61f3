import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLanguage } from "@/locales";
import { formatDay } from "@/utils/formatDay";

import { Button } from "../controls/Button";
import { Dialog } from "../dialogs/Dialog";
import { Text } from "../text/Text";
import { Calendar } from "./Calendar";
import { countDays, createRange, type DayRange } from "./calendarDays";
import type { PickerDialogProps } from "./DayPickerDialog";

interface RangePickerDialogProps extends PickerDialogProps<DayRange> {
  maxDayCount?: number;
}

/** Selects an inclusive range of days with two presses, in either order. */
export function RangePickerDialog(props: RangePickerDialogProps): ReactElement | null {
  return props.visible ? <VisibleRangePickerDialog {...props} /> : null;
}

function VisibleRangePickerDialog({
  title,
  value,
  onChange,
  onClose,
  minDay,
  maxDay,
  maxDayCount = Infinity,
}: RangePickerDialogProps): ReactElement {
  const { t } = useTranslation("ui");
  const language = useLanguage();
  const [range, setRange] = useState(value);
  const [isAwaitingSecondDay, setIsAwaitingSecondDay] = useState(false);
  const isTooLong = countDays(range) > maxDayCount;

  function selectDay(day: string): void {
    setRange(createRange(isAwaitingSecondDay ? range.from : day, day));
    setIsAwaitingSecondDay(!isAwaitingSecondDay);
  }

  function applyRange(): void {
    onChange(range);
    onClose();
  }

  const footer = (
    <>
      <Text aria-live="polite" variant="label" weight="semibold" align="center">
        {t("calendar.range", {
          from: formatDay(range.from, language, "date"),
          to: formatDay(range.to, language, "date"),
        })}
      </Text>
      <Button
        label={t("calendar.apply")}
        onPress={applyRange}
        disabledReason={
          isTooLong ? t("calendar.rangeTooLong", { max: String(maxDayCount) }) : undefined
        }
      />
    </>
  );

  return (
    <Dialog visible title={title ?? t("calendar.chooseRange")} onClose={onClose} footer={footer}>
      <Text variant="caption" tone="muted">
        {t("calendar.chooseFirstDay")}
      </Text>
      <Calendar selection={range} onSelect={selectDay} minDay={minDay} maxDay={maxDay} />
    </Dialog>
  );
}
