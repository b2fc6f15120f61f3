import type { DisputeView, SessionView } from "@fournil/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import {
  describeDisputedCounts,
  describeDisputeEffect,
  describeRuling,
  describeSessionProduct,
} from "@/components/session/describeDispute";
import { describeAuthorship } from "@/components/session/describeLine";
import { useSessionFormatters } from "@/components/session/useSessionFormatters";
import { Badge, RowGroup, SectionHeading, Text } from "@/components/ui";

/** Each disputed count at either end of the seller's session, with its ruling and what it costs. */
export function DisputeList({ session }: { session: SessionView }): ReactElement | null {
  const formatters = useSessionFormatters();
  if (session.disputes.length === 0) return null;

  function renderDispute(dispute: DisputeView): ReactElement {
    const { id, productId, ruling, ruledBy, ruledAt, note } = dispute;
    return (
      <View key={id} className="gap-1 px-3.5 py-3" testID="dispute-row">
        <Text weight="semibold">{describeSessionProduct(formatters, session, productId)}</Text>
        <Text variant="label">{describeDisputedCounts(formatters, dispute)}</Text>
        <Badge
          label={describeRuling(formatters, dispute)}
          tone={ruling ? "info" : "warning"}
          className="max-w-full self-start"
        />
        <Text variant="label">{describeDisputeEffect(formatters, dispute, session.id)}</Text>
        {ruledAt !== null && (
          <Text variant="caption" tone="muted">
            {describeAuthorship(formatters, { createdBy: ruledBy, createdAt: ruledAt, note })}
          </Text>
        )}
      </View>
    );
  }

  return (
    <>
      <SectionHeading title={formatters.t("disputes.title")} />
      <RowGroup>{session.disputes.map(renderDispute)}</RowGroup>
    </>
  );
}
