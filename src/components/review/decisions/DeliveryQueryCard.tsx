import { QUERY_ANSWERS, type DeliveryQuery, type SessionDetail } from "@fournil/domain";
import Truck from "lucide-react-native/icons/truck";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProductLabels } from "@/components/movements/useProductLabels";
import { Button } from "@/components/ui";
import { useApiMutation, useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { createSuccessHandler } from "../createSuccessHandler";
import { MutationDialog } from "../MutationDialog";
import { OptionalNoteField } from "../OptionalNoteField";
import { DecisionCard } from "./DecisionCard";

type Answer = (typeof QUERY_ANSWERS)[number];

/** Interpolation values for the sentences about `query`. */
function useQueryValues(
  query: DeliveryQuery,
): Record<"name" | "product" | "bookedQty" | "claimedQty", string> {
  const { getStaffName } = useShop();
  const { formatQuantity } = useFormat();
  const { describeProducts } = useProductLabels();
  return {
    name: getStaffName(query.createdBy),
    product: describeProducts([query.productId]),
    bookedQty: formatQuantity(query.bookedQty),
    claimedQty: formatQuantity(query.claimedQty),
  };
}

interface AnswerDialogProps {
  query: DeliveryQuery;
  answer: Answer;
  onClose: () => void;
}

function AnswerDialog({ query, answer, onClose }: AnswerDialogProps): ReactElement {
  const { t } = useTranslation("review");
  const values = useQueryValues(query);
  const mutation = useApiMutation("answerDeliveryQuery");
  const [note, setNote] = useState("");

  function submitAnswer(): void {
    mutation.mutate(
      { params: { id: query.id }, body: { answer, note } },
      createSuccessHandler(t("query.success"), onClose),
    );
  }

  return (
    <MutationDialog
      title={t(`query.${answer}.title`)}
      description={t(`query.${answer}.description`, values)}
      dirty={note !== ""}
      mutation={mutation}
      onConfirm={submitAnswer}
      onClose={onClose}
    >
      <OptionalNoteField value={note} onChange={setNote} />
    </MutationDialog>
  );
}

interface DeliveryQueryCardProps {
  session: SessionDetail;
  query: DeliveryQuery;
}

export function DeliveryQueryCard({ session, query }: DeliveryQueryCardProps): ReactElement {
  const { t } = useTranslation(["review", "clerk"]);
  const { getStaffName } = useShop();
  const { formatTime } = useFormat();
  const values = useQueryValues(query);
  const [selectedAnswer, setSelectedAnswer] = useState<Answer | null>(null);
  const { answer, answerNote, note } = query;
  const receipt = session.movements.find(({ lines }) =>
    lines.some(({ id }) => id === query.movementId),
  );

  return (
    <DecisionCard
      icon={Truck}
      title={t("query.title", values)}
      sentences={[
        t("query.claim", values),
        note && t("clerk:quote", { note }),
        receipt !== undefined &&
          t("query.bookedBy", {
            name: getStaffName(receipt.createdBy),
            time: formatTime(receipt.occurredAt),
          }),
        answer && t(`query.${answer}.outcome`, values),
        answerNote && t("clerk:quote", { note: answerNote }),
      ]}
      isDecided={answer !== null}
      testID="delivery-query-card"
    >
      {!answer && (
        <View className="flex-row flex-wrap gap-1.5">
          {QUERY_ANSWERS.map((option) => (
            <Button
              key={option}
              label={t(`query.${option}.option`, values)}
              variant="outline"
              size="sm"
              onPress={() => setSelectedAnswer(option)}
              className="grow"
            />
          ))}
        </View>
      )}
      {selectedAnswer && (
        <AnswerDialog
          query={query}
          answer={selectedAnswer}
          onClose={() => setSelectedAnswer(null)}
        />
      )}
    </DecisionCard>
  );
}
