import type { ClosedSession } from "@fournil/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import { joinDetails } from "@/utils/joinDetails";

export function ClosedSessionRow({ session }: { session: ClosedSession }): ReactElement {
  const { t } = useTranslation(["system", "common"]);
  const { getStaffName } = useShop();
  const { formatDayAndTime } = useFormat();
  const { id, sellerId, section, openedAt, closedAt } = session;
  const isDeleted = openedAt === null;

  const names = [getStaffName(sellerId), section && t(`common:sections.${section}`)];
  const dates = [
    openedAt && t("verify.opened", { date: formatDayAndTime(openedAt, "date") }),
    closedAt && t("verify.closed", { date: formatDayAndTime(closedAt, "date") }),
  ];

  return (
    <ListRow
      title={joinDetails(...names) || t("verify.unknownSession")}
      subtitle={dates.filter(Boolean).join("\n")}
      onPress={isDeleted ? undefined : () => router.push(`/admin/session/${id}`)}
    />
  );
}
