import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../controls/Button";
import type { ButtonVariant } from "../controls/buttonVariants";

export interface DialogActionsProps {
  onConfirm: () => void;
  onCancel: () => void;
  confirmLabel?: string;
  cancelLabel?: string;
  confirmVariant?: ButtonVariant;
  busy?: boolean;
}

/** Cancel and confirm buttons for a dialog's footer. They stack when their labels do not fit. */
export function DialogActions({
  onConfirm,
  onCancel,
  confirmLabel,
  cancelLabel,
  confirmVariant,
  busy,
}: DialogActionsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={cancelLabel ?? t("cancel")}
        variant="outline"
        onPress={onCancel}
        className="min-w-[40%] max-w-full grow"
      />
      <Button
        label={confirmLabel ?? t("confirm")}
        variant={confirmVariant}
        loading={busy}
        onPress={onConfirm}
        className="min-w-[40%] max-w-full grow"
      />
    </View>
  );
}
