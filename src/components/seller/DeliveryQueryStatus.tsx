import type { DeliveryQuery } from "@fournil/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { describeAuthorship } from "@/components/session/describeLine";
import { useSessionFormatters } from "@/components/session/useSessionFormatters";
import { Badge, Text } from "@/components/ui";

const STATUS_TONES = { unanswered: "warning", upheld: "good", declined: "neutral" } as const;

interface DeliveryQueryStatusProps {
  query: DeliveryQuery;
  isPending: boolean;
}

/** What the seller claimed of a delivery, and the administrator's answer. */
export function DeliveryQueryStatus({ query, isPending }: DeliveryQueryStatusProps): ReactElement {
  const formatters = useSessionFormatters();
  const { t, formatQuantity } = formatters;
  const { answeredBy, answeredAt, answerNote, note } = query;
  const status = query.answer ?? "unanswered";
  const quantities = {
    claimed: formatQuantity(query.claimedQty),
    booked: formatQuantity(query.bookedQty),
  };
  const claim = t("queries.claim", quantities);

  return (
    <View className="gap-1" testID="delivery-query">
      <Text variant="label">{note ? t("withNote", { text: claim, note }) : claim}</Text>
      <Badge
        label={isPending ? t("common:pending") : t(`queries.${status}`, quantities)}
        tone={STATUS_TONES[status]}
        className="max-w-full self-start"
      />
      {answeredAt !== null && (
        <Text variant="caption" tone="muted">
          {describeAuthorship(formatters, {
            createdBy: answeredBy,
            createdAt: answeredAt,
            note: answerNote,
          })}
        </Text>
      )}
    </View>
  );
}
