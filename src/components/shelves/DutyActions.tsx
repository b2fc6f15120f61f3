import { canCancelHandover, type Handover, type Section } from "@fournil/domain";
import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CancelHandoverButton } from "@/components/handover/CancelHandoverButton";
import { Button } from "@/components/ui";
import { useAccount } from "@/hooks/api";

interface DutyActionsProps {
  section: Section;
  waitingHandover: Handover | undefined;
}

/** What a clerk or an administrator can do about the open session of `section`. */
export function DutyActions({ section, waitingHandover }: DutyActionsProps): ReactElement | null {
  const { t } = useTranslation("clerk");
  const account = useAccount();

  if (waitingHandover) {
    return canCancelHandover(account, waitingHandover) ? (
      <CancelHandoverButton handoverId={waitingHandover.id} />
    ) : null;
  }
  return (
    <Button
      label={t("duty.witness")}
      icon={ListChecks}
      variant="outline"
      size="sm"
      onPress={() => router.push(`/witness?section=${section}`)}
    />
  );
}
