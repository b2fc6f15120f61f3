import type { SessionView } from "@fournil/domain";
import type { ReactElement } from "react";

import { Screen } from "@/components/ui";

import { SessionExplanation } from "./SessionExplanation";
import { useSessionPeriod } from "./useSessionPeriod";
import { useSessionWording } from "./useSessionWording";

export function SessionExplanationScreen({ session }: { session: SessionView }): ReactElement {
  const { t, getStaffName, formatDay } = useSessionWording();
  const formatPeriod = useSessionPeriod();

  return (
    <Screen
      title={t("explanation.title")}
      subtitle={`${getStaffName(session.sellerId)} · ${formatDay(session.openedAt)} · ${formatPeriod(session)}`}
      back
      scroll={false}
    >
      <SessionExplanation session={session} />
    </Screen>
  );
}
