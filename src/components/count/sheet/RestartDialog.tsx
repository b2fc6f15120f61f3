import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui";
import type { SheetDraft } from "@/services/count/sheetDraft";

interface RestartDialogProps {
  draft: SheetDraft;
  onClose: () => void;
}

export function RestartDialog({ draft, onClose }: RestartDialogProps): ReactElement {
  const { t } = useTranslation("count");

  function clearDraft(): void {
    onClose();
    draft.clear();
  }

  return (
    <ConfirmDialog
      visible
      title={t("restart.title")}
      description={t("restart.description")}
      confirmLabel={t("restart.confirm")}
      confirmVariant="danger"
      onConfirm={clearDraft}
      onClose={onClose}
    />
  );
}
