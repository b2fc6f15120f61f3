import { listPricedCountLines, type SessionDetail } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QuantityRow } from "@/components/movements/QuantityRow";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { CardList, EmptyState, Screen } from "@/components/ui";

import { useCountLabels } from "./useCountLabels";

interface RecordedCountScreenProps {
  session: SessionDetail;
  countId: string;
}

/** One count as it was entered, before any ruling or correction. */
export function RecordedCountScreen({ session, countId }: RecordedCountScreenProps): ReactElement {
  const { t } = useTranslation("review");
  const getCountLabels = useCountLabels();
  const count = session.counts.find(({ id }) => id === countId);
  if (!count) return <NotFoundScreen />;

  return (
    <Screen back {...getCountLabels(count)} scroll={false} testID="recorded-count">
      <CardList
        data={listPricedCountLines(session, count)}
        keyExtractor={({ productId }) => productId}
        renderItem={({ item }) => <QuantityRow line={item} />}
        empty={<EmptyState title={t("counts.emptyShelf")} />}
      />
    </Screen>
  );
}
