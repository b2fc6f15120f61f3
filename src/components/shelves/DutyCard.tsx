import { findOpenSpan, findWaitingHandover, type Timeline } from "@fournil/domain";
import { router } from "expo-router";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDutyDescription } from "@/components/movements/useDutyDescription";
import { Card, ListRow } from "@/components/ui";
import { useAccount } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { DutyActions } from "./DutyActions";

/** Who is on duty in a section, with the actions that a clerk or an administrator has on that. */
export function DutyCard({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation("clerk");
  const { formatDayAndTime } = useFormat();
  const account = useAccount();
  const title = useDutyDescription(timeline);
  const session = findOpenSpan(timeline)?.session;
  const handover = findWaitingHandover(timeline);

  if (!session) {
    return (
      <Card padded={false} testID="duty-card">
        <ListRow icon={UserX} title={title} subtitle={t("duty.nobodyHint")} />
      </Card>
    );
  }

  const openSession = (): void => router.push(`/admin/session/${session.id}`);
  return (
    <>
      {" "}
      <Card padded={false} testID="duty-card">
        <ListRow
          icon={UserCheck}
          iconTone={handover ? "warning" : "good"}
          title={title}
          subtitle={
            handover
              ? t("duty.signedAt", { time: formatDayAndTime(handover.outgoingConfirmedAt) })
              : t("duty.since", { time: formatDayAndTime(session.openedAt) })
          }
          onPress={account.role === "admin" ? openSession : undefined}
        />
      </Card>
      <DutyActions section={session.section} waitingHandover={handover} />
    </>
  );
}
