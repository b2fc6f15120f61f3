import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CountContext } from "@/hooks/count/useCountContext";
import { useHostedSheet } from "@/hooks/count/useHostedSheet";
import { useRefusedOpening } from "@/hooks/count/useRefusedOpening";
import { useCountFlowStore } from "@/stores/countFlowStore";

import { CountGate } from "./CountGate";
import { IncompleteOpeningSheet } from "./IncompleteOpeningSheet";
import { OpeningReview, type OpeningAnswers } from "./OpeningReview";
import { UnavailableScreen } from "./UnavailableScreen";

/** The steps after the opening sheet, which `SellerCountHost` draws. */
function OpeningFlow({ context }: { context: CountContext }): ReactElement | null {
  const { t } = useTranslation("count");
  const count = useCountFlowStore((state) => state.openingCount);
  const incompleteOpening = useRefusedOpening("count_incomplete");
  // Kept here so that they survive a recount.
  const [answers, setAnswers] = useState<OpeningAnswers>({ confirmedQuantities: {}, queries: [] });

  if (context.span && context.span.session.id !== count?.id) {
    return <UnavailableScreen reason={t("opening.unavailable")} />;
  }
  if (count) {
    return (
      <OpeningReview context={context} count={count} answers={answers} onAnswer={setAnswers} />
    );
  }
  return (
    incompleteOpening && <IncompleteOpeningSheet context={context} opening={incompleteOpening} />
  );
}

export function OpeningScreen(): ReactElement {
  useHostedSheet("opening");
  return <CountGate>{(context) => <OpeningFlow context={context} />}</CountGate>;
}
