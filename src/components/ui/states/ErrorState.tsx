import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

const VARIANTS = {
  error: { icon: CircleAlert, tone: "warning" },
  offline: { icon: WifiOff, tone: "neutral" },
} as const;

interface ErrorStateProps {
  variant?: keyof typeof VARIANTS;
  title?: string;
  description?: string;
  onRetry?: () => void;
}

export function ErrorState({
  variant = "error",
  title,
  description,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation(["ui", "common"]);

  return (
    <EmptyState
      {...VARIANTS[variant]}
      title={title ?? t(`${variant}.title`)}
      description={description ?? t(`${variant}.description`)}
      action={
        onRetry && {
          label: t("common:retry"),
          icon: RefreshCw,
          variant: "outline",
          onPress: onRetry,
        }
      }
    />
  );
}
