import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { FOREGROUNDS, type TextTone } from "../tones";

interface SpinnerProps {
  size?: "small" | "large";
  tone?: TextTone;
}

export function Spinner({ size = "small", tone = "brand" }: SpinnerProps): ReactElement {
  const { t } = useTranslation("ui");
  return (
    <ActivityIndicator size={size} color={FOREGROUNDS[tone].color} aria-label={t("loading")} />
  );
}
