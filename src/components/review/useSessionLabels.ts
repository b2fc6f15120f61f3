import type { SessionRecord } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import { useSessionPeriod } from "@/components/session/useSessionPeriod";
import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

/** "Aïcha · Bakery" and "Thu 7 Jan · 06:02 to 14:05". */
export function useSessionLabels(session: SessionRecord): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { getStaffName } = useShop();
  const { formatDay } = useFormat();
  const formatPeriod = useSessionPeriod();
  return {
    title: `${getStaffName(session.sellerId)} · ${t(`sections.${session.section}`)}`,
    subtitle: `${formatDay(session.openedAt)} · ${formatPeriod(session)}`,
  };
}
