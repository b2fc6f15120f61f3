import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "../dialogs/Dialog";
import { Calendar } from "./Calendar";
import type { DayLimits } from "./calendarDays";

export interface PickerDialogProps<Value> extends DayLimits {
  visible: boolean;
  title?: string;
  value: Value;
  /** Called with the new value, and followed by a call to `onClose`. */
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Selects one "YYYY-MM-DD" day with a single press. */
export function DayPickerDialog({
  visible,
  title,
  value,
  onChange,
  onClose,
  ...limits
}: PickerDialogProps<string>): ReactElement {
  const { t } = useTranslation("ui");

  function selectDay(day: string): void {
    onChange(day);
    onClose();
  }

  return (
    <Dialog visible={visible} title={title ?? t("calendar.chooseDay")} onClose={onClose}>
      <Calendar selection={{ from: value, to: value }} onSelect={selectDay} {...limits} />
    </Dialog>
  );
}
