import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../controls/Button";
import type { ButtonVariant } from "../controls/buttonVariants";
import { Text } from "../text/Text";

export interface DialogActionsProps {
  onConfirm: () => void;
  onCancel: () => void;
  confirmLabel?: string;
  cancelLabel?: string;
  confirmVariant?: ButtonVariant;
  busy?: boolean;
  /** Disables the confirm button and shows this text above both buttons. */
  disabledReason?: string;
}

/** Cancel and confirm buttons for a dialog's footer. They stack when their labels do not fit. */
export function DialogActions({
  onConfirm,
  onCancel,
  confirmLabel,
  cancelLabel,
  confirmVariant,
  busy,
  disabledReason,
}: DialogActionsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-2">
      {disabledReason ? (
        <Text variant="caption" tone="muted" align="center" className="w-full">
          {disabledReason}
        </Text>
      ) : null}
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
        disabled={Boolean(disabledReason)}
        onPress={onConfirm}
        className="min-w-[40%] max-w-full grow"
      />
    </View>
  );
}
