import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, joinClasses, ProgressBar, Text } from "@/components/ui";
import { useCursorLineValue, useDraftValue } from "@/hooks/count/useDraftValue";
import type { Sheet } from "@/services/count/sheet";

interface SheetProgressProps {
  sheet: Sheet;
  finishLabel: string;
  onFinish: () => void;
}

/** Follows the cursor and not the keys, so that a digit redraws only its own line. */
function CountedLines({ sheet }: { sheet: Sheet }): ReactElement {
  const { t } = useTranslation("count");
  const count = useDraftValue(sheet.draft, () => sheet.countedIds.size);
  const total = useDraftValue(sheet.draft, () => sheet.countedIds.size + sheet.pendingIds.size);
  const label = t("sheet.progress", { counted: String(count), total: String(total) });
  return <ProgressBar value={count} max={total} label={label} />;
}

function EnteredLines({ sheet }: { sheet: Sheet }): ReactElement {
  const { t } = useTranslation("count");
  const count = useCursorLineValue(sheet.draft, () => sheet.countedIds.size);
  return (
    <Text variant="label" weight="semibold" tone="muted">
      {t("sheet.enteredLines", { count })}
    </Text>
  );
}

export const SheetProgress = memo(function SheetProgress({
  sheet,
  finishLabel,
  onFinish,
}: SheetProgressProps): ReactElement {
  return (
    <View
      className={joinClasses(
        "flex-row items-center gap-1",
        sheet.allowsBlankLines ? "mb-1.5" : "-mr-2.5 -mt-2.5",
      )}
    >
      <View className="flex-1">
        {sheet.allowsBlankLines ? <EnteredLines sheet={sheet} /> : <CountedLines sheet={sheet} />}
      </View>
      <Button
        label={finishLabel}
        size="sm"
        variant={sheet.allowsBlankLines ? "dark" : "ghost"}
        onPress={onFinish}
        testID="count-finish"
      />
    </View>
  );
});
