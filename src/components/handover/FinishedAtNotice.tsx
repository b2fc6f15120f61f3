import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { convertToServerTime, useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import type { FinishedCount } from "@/stores/serviceChangeStore";

interface FinishedAtNoticeProps {
  count: FinishedCount;
  countedBy: string;
  onReopen?: () => void;
}

/** Says who finished a resumed count and when, which is the time that it will be booked at. */
export function FinishedAtNotice({
  count,
  countedBy,
  onReopen,
}: FinishedAtNoticeProps): ReactElement {
  const { t } = useTranslation("handover");
  const { formatAge, formatTime } = useFormat();
  const name = useShop().getStaffName(countedBy);
  const finishedAt = convertToServerTime(count.finishedAt);
  return (
    <Notice icon={Clock} action={onReopen && { label: t("reopen.action"), onPress: onReopen }}>
      {t("review.finishedAt", { name, time: formatTime(finishedAt), age: formatAge(finishedAt) })}
    </Notice>
  );
}
