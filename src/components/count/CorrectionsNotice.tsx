import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";

export function CorrectionsNotice({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation("count");
  if (count === 0) return null;
  return (
    <Notice tone="warning" icon={Scale}>
      {t("check.corrections", { count })}
    </Notice>
  );
}
