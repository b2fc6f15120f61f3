import type { SessionView } from "@fournil/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { describeSessionProduct } from "@/components/session/describeDispute";
import { useSessionFormatters } from "@/components/session/useSessionFormatters";
import { RowGroup, SectionHeading, Text } from "@/components/ui";

import { DeliveryQueryStatus } from "./DeliveryQueryStatus";

interface DeliveryQueryListProps {
  session: SessionView;
  pendingIds: ReadonlySet<string>;
  /** Limits the list to this product's queries. */
  productId?: string;
}

export function DeliveryQueryList({
  session,
  pendingIds,
  productId,
}: DeliveryQueryListProps): ReactElement | null {
  const formatters = useSessionFormatters();
  const queries = session.deliveryQueries.filter(
    (query) => productId === undefined || query.productId === productId,
  );
  if (queries.length === 0) return null;

  return (
    <>
      <SectionHeading title={formatters.t("queries.title")} />
      <RowGroup>
        {queries.map((query) => (
          <View key={query.id} className="gap-1 px-3.5 py-3">
            <Text weight="semibold">
              {describeSessionProduct(formatters, session, query.productId)}
            </Text>
            <DeliveryQueryStatus query={query} isPending={pendingIds.has(query.id)} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}
