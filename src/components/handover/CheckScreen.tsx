import { previewOutgoingCount, type Timeline } from "@fournil/domain";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/components/ui";
import { hasOpenSession, type OpenSessionContext } from "@/hooks/count/useCountContext";
import { convertToUnbookedCount, isIncomingBooked } from "@/services/count/serviceChange";
import { updateServiceChange } from "@/stores/serviceChangeStore";

import { CountGate } from "../count/CountGate";
import { UnavailableScreen } from "../count/UnavailableScreen";
import { CheckSheet } from "./CheckSheet";
import { IncomingReview } from "./IncomingReview";
import { SellerPicker } from "./SellerPicker";

/** The timeline with the outgoing count, signed or only finished. Null when there is neither. */
function getHandoverTimeline({ timeline, span, change }: OpenSessionContext): Timeline | null {
  if (span.session.cutOffAt !== null || isIncomingBooked(timeline, change)) return timeline;
  if (!change.outgoing) return null;
  const count = convertToUnbookedCount(change.outgoing);
  return previewOutgoingCount(timeline, span.session, count).timeline;
}

function CheckFlow({ context }: { context: OpenSessionContext }): ReactElement {
  const { account, change } = context;
  const { t } = useTranslation("handover");
  const [resumedCountId] = useState(change.incoming?.id);
  const [isChangingSeller, setIsChangingSeller] = useState(false);
  const handoverTimeline = useMemo(() => getHandoverTimeline(context), [context]);
  if (!handoverTimeline) return <UnavailableScreen reason={t("check.unavailable")} />;

  const isOnOwnPhone = account.id !== change.outgoingSellerId;
  const sellerId = isOnOwnPhone && !change.incoming ? account.id : change.incomingSellerId;

  function selectSeller(incomingSellerId: string | null): void {
    void updateServiceChange(change, { ending: "handover", incomingSellerId });
    setIsChangingSeller(false);
  }
  if (!sellerId || isChangingSeller)
    return <SellerPicker change={change} onSelect={selectSeller} />;

  const stepProps = { context, handoverTimeline, sellerId };
  if (!change.incoming) {
    return (
      <CheckSheet {...stepProps} onBack={isOnOwnPhone ? navigateBack : () => selectSeller(null)} />
    );
  }
  return (
    <IncomingReview
      {...stepProps}
      count={change.incoming}
      isResumed={change.incoming.id === resumedCountId}
      onChangeSeller={isOnOwnPhone ? undefined : () => setIsChangingSeller(true)}
    />
  );
}

/** The incoming seller picks their name, checks the outgoing count line by line, and signs. */
export function CheckScreen(): ReactElement {
  const { t } = useTranslation("handover");
  return (
    <CountGate>
      {(context) =>
        hasOpenSession(context) ? (
          <CheckFlow context={context} />
        ) : (
          <UnavailableScreen reason={t("check.unavailable")} />
        )
      }
    </CountGate>
  );
}
