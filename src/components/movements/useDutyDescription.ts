import { findOpenSpan, type Timeline } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import { useShop } from "@/hooks/api";

/** Says who is on duty in the section of `timeline`. Empty until `timeline` has loaded. */
export function useDutyDescription(timeline: Timeline | undefined): string {
  const { t } = useTranslation("clerk");
  const { getStaffName } = useShop();
  if (!timeline) return "";

  const session = findOpenSpan(timeline)?.session;
  if (!session) return t("duty.nobody");
  const name = getStaffName(session.sellerId);
  return t(session.cutOffAt ? "duty.handingOver" : "duty.onDuty", { name });
}
