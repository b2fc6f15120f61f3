import type { ClockSkew } from "@fournil/domain";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";

interface ClockSkewNoticeProps {
  skew: ClockSkew;
  hint: string;
  onPress?: () => void;
}

export function ClockSkewNotice({ skew, hint, onPress }: ClockSkewNoticeProps): ReactElement {
  const { t } = useTranslation("system");
  const duration = t(`clock.${skew.unit}`, { count: skew.count });
  const lead = t(`clock.${skew.direction}`, { duration });

  return (
    <Notice tone="warning" icon={Clock} lead={lead} onPress={onPress}>
      {hint}
    </Notice>
  );
}
