import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";

/** Marks a write that is still in the outbox. */
export function PendingBadge({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t("pending")} icon={Clock} className={className} />;
}
