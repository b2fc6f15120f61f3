import { addDays, getInstant, getShopTime, LIMITS } from "@fournil/domain";
import CalendarIcon from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatWithMask } from "react-native-mask-input";

import { Button, ConfirmDialog, DayPickerDialog, Field, Text, TextField } from "@/components/ui";
import { getServerNow, useShop, useToday } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import type { TimePrompt } from "@/stores/timePromptStore";

const TIME_MASK = [/\d/, /\d/, ":", /\d/, /\d/];
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function TimeDialog({ subject, suggestedTime, submit }: TimePrompt): ReactElement {
  const { t } = useTranslation("offline");
  const { timeZone } = useShop().settings;
  const { formatDay } = useFormat();
  const today = useToday();
  const minDay = addDays(today, 2 - LIMITS.writeAgeDays);
  const suggestion = getShopTime(suggestedTime, timeZone);
  const isSuggestionInRange = suggestion.day >= minDay && suggestion.day <= today;

  const [day, setDay] = useState(isSuggestionInRange ? suggestion.day : today);
  const [time, setTime] = useState(isSuggestionInRange ? suggestion.time : "");
  const [error, setError] = useState<string>();
  const [isPickingDay, setIsPickingDay] = useState(false);

  function changeTime(text: string): void {
    setTime(formatWithMask({ text, mask: TIME_MASK }).masked);
    setError(undefined);
  }

  function confirmTime(): void {
    if (!TIME_PATTERN.test(time)) {
      setError(t("timePrompt.invalidTime"));
      return;
    }
    // An unchanged suggestion keeps its seconds, and so its order among entries of that minute.
    const isUnchanged = day === suggestion.day && time === suggestion.time;
    const occurredAt = isUnchanged ? suggestedTime : getInstant(day, time, timeZone);
    if (occurredAt > getServerNow()) setError(t("timePrompt.futureTime"));
    else submit(occurredAt);
  }

  return (
    <ConfirmDialog
      visible
      title={t("timePrompt.title")}
      description={t("timePrompt.description")}
      onConfirm={confirmTime}
      onClose={() => submit(null)}
    >
      <Text weight="semibold" numberOfLines={3}>
        {subject}
      </Text>
      <Field label={t("timePrompt.day")}>
        <Button
          label={formatDay(day, "full")}
          icon={CalendarIcon}
          variant="outline"
          onPress={() => setIsPickingDay(true)}
        />
      </Field>
      <TextField
        label={t("timePrompt.time")}
        hint={t("timePrompt.timeHint")}
        icon={Clock}
        inputMode="numeric"
        value={time}
        onChange={changeTime}
        onSubmitEditing={confirmTime}
        error={error}
      />
      <DayPickerDialog
        visible={isPickingDay}
        value={day}
        minDay={minDay}
        maxDay={today}
        onChange={setDay}
        onClose={() => setIsPickingDay(false)}
      />
    </ConfirmDialog>
  );
}
