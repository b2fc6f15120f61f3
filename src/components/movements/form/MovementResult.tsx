import { buildMovementViews, type QuantityLine, type Timeline } from "@fournil/domain";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, navigateBack, Notice, ResultMark, Screen, Text } from "@/components/ui";
import { useOutboxEntries } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import { joinDetails } from "@/utils/joinDetails";

import type { RecordedType } from "../movementTypes";
import { MovementLineList } from "./MovementLineList";
import { RecipientNotice } from "./RecipientNotice";

interface MovementResultProps {
  movementId: string;
  type: RecordedType;
  timeline: Timeline;
  lines: QuantityLine[];
}

export function MovementResult({
  movementId,
  type,
  timeline,
  lines,
}: MovementResultProps): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  const { formatTime } = useFormat();
  const { ledger, gaps, spans } = timeline;
  const movement = buildMovementViews(ledger, [...gaps, ...spans]).find(
    ({ id }) => id === movementId,
  );
  const outboxEntry = useOutboxEntries().find(({ id }) => id === movementId);
  const isRefused = outboxEntry?.status === "refused";
  const details = [
    t(`common:sections.${ledger.section}`),
    movement && formatTime(movement.occurredAt),
    movement?.reason && t(`common:returnReasons.${movement.reason}`),
  ];

  const header = (
    <>
      <View className="gap-1 pb-2 pt-6">
        {isRefused ? <ResultMark icon={X} tone="danger" /> : <ResultMark />}
        <Text role="heading" variant="title" align="center" className="mt-2">
          {t(isRefused ? "form.refused" : `${type}.saved`)}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {joinDetails(...details)}
        </Text>
      </View>
      {movement && (
        <RecipientNotice
          type={type}
          section={ledger.section}
          sellerId={movement.sellerId}
          step="result"
        />
      )}
      {isRefused && (
        <Notice tone="danger" onPress={() => router.navigate("/outbox")}>
          {t("form.refusedHint")}
        </Notice>
      )}
      {outboxEntry && !isRefused && (
        <Notice tone="neutral" icon={Clock}>
          {t("form.pending")}
        </Notice>
      )}
    </>
  );

  return (
    <Screen
      footer={<Button label={t("common:done")} onPress={navigateBack} />}
      scroll={false}
      testID="movement-result"
    >
      <MovementLineList lines={lines} header={header} />
    </Screen>
  );
}
