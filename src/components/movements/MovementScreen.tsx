import { canCorrectMovement, type MovementView } from "@fournil/domain";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { CardList, EmptyState, Notice, Screen, Text } from "@/components/ui";
import { useAccount, useShop, useToday } from "@/hooks/api";
import { useDayMovements, type ListedMovement } from "@/hooks/api/useMovements";
import { useFormat } from "@/hooks/useFormat";

import { MovementBadge } from "./MovementBadge";
import { QuantityRow } from "./QuantityRow";
import { ReversalDialog } from "./ReversalDialog";

type Line = MovementView["lines"][number];

function LineRow({ line, onPress }: { line: Line; onPress?: () => void }): ReactElement {
  const { t } = useTranslation("clerk");
  const { getStaffName } = useShop();
  const { formatQuantity, formatDayAndTime } = useFormat();
  if (!line.reversal) return <QuantityRow line={line} onPress={onPress} />;

  const { correctedQty, createdBy, createdAt, note } = line.reversal;
  const summary = t(correctedQty > 0 ? "detail.corrected" : "detail.reversed", {
    qty: formatQuantity(correctedQty),
    name: getStaffName(createdBy),
    time: formatDayAndTime(createdAt),
  });
  return (
    <QuantityRow
      line={line}
      detail={note ? `${summary} ${t("quote", { note })}` : summary}
      strikethrough
    />
  );
}

function MovementLines({ movement }: { movement: ListedMovement }): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  const { getStaffName } = useShop();
  const { formatDayAndTime } = useFormat();
  const account = useAccount();
  // A pending line's id changes when the server books it, so the selection is by product.
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);

  const { type, section, sessionState, note, lines } = movement;
  const selectedLine = lines.find(({ productId }) => productId === selectedProductId);
  const isCorrectable = canCorrectMovement(account, sessionState);

  const hint = t(`detail.hints.${isCorrectable || !sessionState ? "open" : sessionState}`);

  const header = (
    <>
      <Text variant="label" tone="muted">
        {t("detail.recordedBy", { name: getStaffName(movement.createdBy) })}
        {note ? ` ${t("quote", { note })}` : null}
      </Text>
      {movement.isLate && (
        <Notice tone="warning">
          {t("detail.late", { time: formatDayAndTime(movement.createdAt) })}
        </Notice>
      )}
      {lines.some((line) => !line.reversal) && <Notice tone="neutral">{hint}</Notice>}
    </>
  );

  return (
    <Screen
      back
      title={t(`${type}.name`)}
      subtitle={`${t(`common:sections.${section}`)} · ${formatDayAndTime(movement.occurredAt)}`}
      right={<MovementBadge movement={movement} />}
      scroll={false}
      testID="movement"
    >
      <CardList
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LineRow
            line={item}
            onPress={isCorrectable ? () => setSelectedProductId(item.productId) : undefined}
          />
        )}
        header={header}
      />
      {selectedLine && (
        <ReversalDialog
          line={selectedLine}
          section={section}
          onClose={() => setSelectedProductId(null)}
        />
      )}
    </Screen>
  );
}

/** The lines of the movement that the route's `id` and `day` parameters name. */
export function MovementScreen(): ReactElement {
  const { t } = useTranslation("clerk");
  const today = useToday();
  const { id, day = today } = useLocalSearchParams<{ id: string; day?: string }>();
  const { movements, query } = useDayMovements(day);
  const movement = movements.find((candidate) => candidate.id === id);

  if (movement) return <MovementLines movement={movement} />;
  return (
    <Screen back title={t("home.title")}>
      {query.data ? (
        <EmptyState title={t("detail.notFound")} description={t("detail.notFoundHint")} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
