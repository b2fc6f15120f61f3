import type { ReactElement } from "react";

import { Screen } from "@/components/ui";

import { SessionExplanation, type SessionExplanationProps } from "./SessionExplanation";
import { useSessionPeriod } from "./useSessionPeriod";
import { useSessionWording } from "./useSessionWording";

interface SessionExplanationScreenProps extends SessionExplanationProps {
  /** Defaults to the router's back action. */
  onBack?: () => void;
}

export function SessionExplanationScreen({
  onBack,
  ...explanationProps
}: SessionExplanationScreenProps): ReactElement {
  const { t, getStaffName, formatDay } = useSessionWording();
  const formatPeriod = useSessionPeriod();
  const { session } = explanationProps;

  return (
    <Screen
      title={t("explanation.title")}
      subtitle={`${getStaffName(session.sellerId)} · ${formatDay(session.openedAt)} · ${formatPeriod(session)}`}
      back
      onBack={onBack}
      scroll={false}
    >
      <SessionExplanation {...explanationProps} />
    </Screen>
  );
}
