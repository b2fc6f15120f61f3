import { canCancelHandover, type DutyState } from "@fournil/domain";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Hourglass from "lucide-react-native/icons/hourglass";
import Store from "lucide-react-native/icons/store";
import User from "lucide-react-native/icons/user";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CancelHandoverButton } from "@/components/handover/CancelHandoverButton";
import { Button, Card, Icon, Text, type IconComponent, type Tone } from "@/components/ui";
import { useAccount, useShop } from "@/hooks/api";
import { useRecentTimeFormat } from "@/hooks/useRecentTimeFormat";
import { startHandoverCheck, startOpening, startTakeOver } from "@/services/count/countNavigation";

export type OffDutyState = Exclude<DutyState, { kind: "on_duty" }>;

interface StepCardProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  description: string;
  children: ReactNode;
}

function StepCard({
  icon,
  tone = "accent",
  title,
  description,
  children,
}: StepCardProps): ReactElement {
  return (
    <Card variant="tinted" tone={tone} className="gap-3" testID="next-step">
      <View className="flex-row items-center gap-3">
        <View className="h-touch w-touch items-center justify-center rounded-full bg-white">
          <Icon icon={icon} size="lg" tone={tone} />
        </View>
        <Text role="heading" aria-level={2} variant="heading" weight="bold" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="label">{description}</Text>
      {children}
    </Card>
  );
}

/** The one thing that a seller who is not serving can do next. */
export function NextStep({ duty }: { duty: OffDutyState }): ReactElement {
  const { t } = useTranslation("seller");
  const formatRecentTime = useRecentTimeFormat();
  const { getStaffName } = useShop();
  const account = useAccount();

  if (duty.kind === "vacant") {
    return (
      <StepCard icon={Store} title={t("vacant.title")} description={t("vacant.description")}>
        <Button label={t("vacant.action")} onPress={startOpening} />
      </StepCard>
    );
  }

  const { sellerId, openedAt } = duty.span.session;
  const name = getStaffName(sellerId);
  if (duty.kind === "colleague_on_duty") {
    return (
      <StepCard
        icon={User}
        tone="neutral"
        title={t("colleague.title", { name, time: formatRecentTime(openedAt) })}
        description={t("colleague.description", { name })}
      >
        <Text variant="label">{t("colleague.absenceHint", { name })}</Text>
        <Button label={t("colleague.action")} variant="outline" onPress={startTakeOver} />
      </StepCard>
    );
  }

  const time = formatRecentTime(duty.handover.outgoingConfirmedAt);
  if (duty.kind === "incoming_handover") {
    return (
      <StepCard
        icon={ArrowLeftRight}
        title={t("incoming.title")}
        description={t("incoming.description", { name, time })}
      >
        <Button label={t("incoming.action", { name })} onPress={startHandoverCheck} />
      </StepCard>
    );
  }

  return (
    <StepCard
      icon={Hourglass}
      title={t("outgoing.title")}
      description={t("outgoing.description", { time })}
    >
      <Button label={t("outgoing.action")} onPress={startHandoverCheck} />
      {canCancelHandover(account, duty.handover) && (
        <CancelHandoverButton handoverId={duty.handover.id} />
      )}
    </StepCard>
  );
}
