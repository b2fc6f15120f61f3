import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui";
import { useIsOnline } from "@/hooks/api";

type SaveButtonProps = Omit<ButtonProps, "label"> & { label?: string };

/** Submits a write that cannot be queued, so it is disabled while the server is unreachable. */
export function SaveButton({
  label,
  disabledReason,
  ...buttonProps
}: SaveButtonProps): ReactElement {
  const { t } = useTranslation(["common", "settings"]);
  const isOnline = useIsOnline();
  return (
    <Button
      {...buttonProps}
      label={label ?? t("save")}
      disabledReason={isOnline ? disabledReason : t("settings:serverRequired")}
    />
  );
}
