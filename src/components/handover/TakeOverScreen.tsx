import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/components/ui";
import { convertToServerTime, useShop } from "@/hooks/api";
import {
  hasOpenSession,
  isSelling,
  type CountContext,
  type OpenSessionContext,
} from "@/hooks/count/useCountContext";
import { useRefusedOpening, type RefusedOpening } from "@/hooks/count/useRefusedOpening";
import { useFormat } from "@/hooks/useFormat";
import { buildTakeOver, createFinishedCount } from "@/services/count/serviceChange";
import { updateServiceChange, type ServiceChange } from "@/stores/serviceChangeStore";

import { CountGate } from "../count/CountGate";
import { UnavailableScreen } from "../count/UnavailableScreen";
import { OutgoingFlow } from "./OutgoingFlow";

interface OpeningOfferProps {
  context: OpenSessionContext;
  opening: RefusedOpening;
  onAnswered: () => void;
}

/** Offers the count of an offline opening that met a session still open. */
function OpeningOffer({ context, opening, onAnswered }: OpeningOfferProps): ReactElement {
  const { account, span, change } = context;
  const { t } = useTranslation("handover");
  const name = useShop().getStaffName(span.session.sellerId);
  const finishedAt = convertToServerTime(opening.finishedAt);
  const time = useFormat().formatTime(finishedAt);
  const isOutgoingSigned = span.session.cutOffAt !== null;

  // Whichever count is used, the takings that wait on the opening go to the new session.
  function saveAnswer(fields: Partial<ServiceChange>): void {
    void updateServiceChange(change, { ...fields, replacedOpeningId: opening.id });
    if (isOutgoingSigned) router.replace("/seller/check");
    else onAnswered();
  }

  function acceptOpening(): void {
    const count = createFinishedCount(opening.counts, opening.finishedAt);
    const hasOutgoingCount = isOutgoingSigned || change.outgoing !== null;
    saveAnswer(
      hasOutgoingCount
        ? { ending: "handover", incomingSellerId: account.id, incoming: count }
        : buildTakeOver(account.id, count),
    );
  }

  return (
    <Screen
      title={t("offer.screenTitle")}
      back
      footer={
        <>
          <Button
            label={t("offer.accept", { time })}
            onPress={acceptOpening}
            disabledReason={finishedAt < span.session.openedAt ? t("offer.tooEarly") : undefined}
          />
          <Button label={t("offer.decline")} variant="outline" onPress={() => saveAnswer({})} />
        </>
      }
    >
      <EmptyState
        icon={ClipboardCheck}
        tone="warning"
        title={t("offer.title", { name })}
        description={t(isOutgoingSigned ? "offer.signed" : "offer.unsigned", { name, time })}
      />
    </Screen>
  );
}

function TakeOverFlow({ context }: { context: CountContext }): ReactElement {
  const { t } = useTranslation("handover");
  const opening = useRefusedOpening("session_already_open");
  const [isAnswered, setIsAnswered] = useState(Boolean(context.change?.incoming));

  if (isSelling(context)) return <UnavailableScreen reason={t("witnessed.unavailable")} />;
  if (opening && hasOpenSession(context) && !isAnswered) {
    return (
      <OpeningOffer context={context} opening={opening} onAnswered={() => setIsAnswered(true)} />
    );
  }
  return <OutgoingFlow context={context} />;
}

/** A seller counts for a colleague who has gone, and a witness signs in that colleague's place. */
export function TakeOverScreen(): ReactElement {
  return <CountGate>{(context) => <TakeOverFlow context={context} />}</CountGate>;
}
