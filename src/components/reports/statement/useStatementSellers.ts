import { getMonthDays, type StaffMember } from "@fournil/domain";

import { useShop } from "@/hooks/api";
import { useDashboard } from "@/hooks/api/useReports";

/** The salespeople, active ones first, and anyone who sold in `month` before changing role. */
export function useStatementSellers(month: string, selectedId: string | undefined): StaffMember[] {
  const { staff } = useShop();
  const monthSellers = useDashboard(getMonthDays(month)).data?.sellers ?? [];
  const includedIds = new Set([selectedId, ...monthSellers.map(({ sellerId }) => sellerId)]);
  return staff
    .filter(({ id, role }) => role === "seller" || includedIds.has(id))
    .sort((left, right) => Number(right.active) - Number(left.active));
}
