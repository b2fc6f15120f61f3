import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useDraftAge } from "@/hooks/count/useDraftAge";
import type { SheetDraft } from "@/services/count/sheetDraft";

import { RestartDialog } from "./RestartDialog";

const STALE_COUNT_MINUTES = 15;

/** Warns that the shelf may have changed since the draft was last used. */
export function StaleDraftNotice({ draft }: { draft: SheetDraft }): ReactElement | null {
  const { t } = useTranslation("count");
  const [isConfirming, setIsConfirming] = useState(false);
  const age = useDraftAge(draft, "updatedAt", STALE_COUNT_MINUTES);
  if (!age) return null;

  return (
    <>
      <Notice
        tone="warning"
        icon={Clock}
        action={{ label: t("restart.action"), onPress: () => setIsConfirming(true) }}
      >
        {t("sheet.staleDraft", { age })}
      </Notice>
      {isConfirming && <RestartDialog draft={draft} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
