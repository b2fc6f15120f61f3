import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui";
import { convertToServerTime } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import type { FinishedCount } from "@/stores/serviceChangeStore";

export interface ReopenableCount {
  count: FinishedCount;
  /** True when the count was finished before this screen was opened. */
  isResumed: boolean;
  /** Returns to the sheet, with the cursor on `productId` if given. */
  onReopen: (productId?: string) => void;
}

/** Finishing a count again changes its time, so reopening a resumed one asks first. */
export function useReopenConfirmation({ count, isResumed, onReopen }: ReopenableCount): {
  requestReopen: (productId?: string) => void;
  dialog: ReactElement;
} {
  const { t } = useTranslation("handover");
  const { formatDayAndTime } = useFormat();
  const [request, setRequest] = useState<{ productId?: string } | null>(null);
  const time = formatDayAndTime(convertToServerTime(count.finishedAt));

  return {
    requestReopen: isResumed ? (productId) => setRequest({ productId }) : onReopen,
    dialog: (
      <ConfirmDialog
        visible={request !== null}
        title={t("reopen.title")}
        description={t("reopen.description", { time })}
        confirmLabel={t("reopen.action")}
        onConfirm={() => onReopen(request?.productId)}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
