import type { SessionView } from "@fournil/domain";
import type { ReactElement } from "react";

import { Screen } from "@/components/ui";

import { SessionExplanation } from "./SessionExplanation";
import { useSessionPeriod } from "./useSessionPeriod";
import { useSessionFormatters } from "./useSessionFormatters";

export function SessionExplanationScreen({ session }: { session: SessionView }): ReactElement {
  const { t, getStaffName, formatDay } = useSessionFormatters();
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
