import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Button, Icon, Text } from "@/components/ui";
import { useDraftValue } from "@/hooks/count/useDraftValue";
import type { Sheet } from "@/services/count/sheet";

import { CorrectionsNotice } from "../CorrectionsNotice";
import { RestartDialog } from "./RestartDialog";

interface SheetFooterProps {
  sheet: Sheet;
  foldedLabel?: string;
  isUnfolded: boolean;
  onToggleFolding: () => void;
}

export function SheetFooter({
  sheet,
  foldedLabel,
  isUnfolded,
  onToggleFolding,
}: SheetFooterProps): ReactElement {
  const { t } = useTranslation("count");
  const { draft } = sheet;
  const [isConfirming, setIsConfirming] = useState(false);
  const isStarted = useDraftValue(draft, () => draft.state.startedAt !== null);
  const correctionCount = useDraftValue(draft, () => sheet.correctedIds.size);

  return (
    <View className="gap-2.5 py-2.5">
      {sheet.lines.length === 0 && (
        <Text tone="muted" align="center" className="py-card">
          {t("sheet.empty")}
        </Text>
      )}
      <CorrectionsNotice count={correctionCount} />
      {sheet.foldedProducts.length > 0 && (
        <Pressable
          role="button"
          aria-expanded={isUnfolded}
          onPress={onToggleFolding}
          className="min-h-touch flex-row items-center gap-2 rounded-card bg-panel px-3.5 active:opacity-70"
        >
          <Text variant="label" weight="semibold" tone="muted" className="flex-1">
            {foldedLabel ?? t("sheet.otherProducts", { count: sheet.foldedProducts.length })}
          </Text>
          <Icon icon={isUnfolded ? ChevronUp : ChevronDown} />
        </Pressable>
      )}
      {isStarted && (
        <Button
          label={t("restart.action")}
          variant="ghost"
          size="sm"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && <RestartDialog draft={draft} onClose={() => setIsConfirming(false)} />}
    </View>
  );
}
