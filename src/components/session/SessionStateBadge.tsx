import type { SessionRecord, SessionState } from "@fournil/domain";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, type Tone } from "@/components/ui";

const STATE_TONES: Record<SessionState, Tone> = {
  open: "accent",
  handed_over: "info",
  validated: "good",
  closed: "neutral",
};

interface SessionStateBadgeProps {
  session: Pick<SessionRecord, "state" | "cutOffAt">;
}

export function SessionStateBadge({ session }: SessionStateBadgeProps): ReactElement {
  const { t } = useTranslation(["session", "common"]);
  const { state, cutOffAt } = session;
  const isHandingOver = state === "open" && cutOffAt !== null;

  return (
    <Badge
      label={isHandingOver ? t("handingOver") : t(`common:sessionStates.${state}`)}
      tone={STATE_TONES[state]}
      icon={state === "closed" ? Lock : undefined}
      testID="session-state"
    />
  );
}
