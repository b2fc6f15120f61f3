import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform } from "react-native";

import { ConfirmDialog } from "@/components/ui";

interface OverlayDiscardDialogProps {
  visible: boolean;
  onHardwareBack: () => void;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The counterpart of `DiscardGuard` for a form that is not a route. */
export function OverlayDiscardDialog({
  visible,
  onHardwareBack,
  onConfirm,
  onCancel,
}: OverlayDiscardDialogProps): ReactElement {
  const { t } = useTranslation("ui");

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onHardwareBack();
      return true;
    });
    return () => subscription.remove();
  }, [onHardwareBack]);

  return (
    <ConfirmDialog
      visible={visible}
      title={t("discard.title")}
      description={t("discard.description")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      confirmVariant="danger"
      onConfirm={onConfirm}
      onClose={onCancel}
    />
  );
}
