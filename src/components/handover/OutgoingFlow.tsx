import { previewOutgoingCount } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/components/ui";
import {
  hasOpenSession,
  isSelling,
  type CountContext,
  type OpenSessionContext,
} from "@/hooks/count/useCountContext";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { restoreDraft } from "@/services/count/restoreDraft";
import { convertToUnbookedCount } from "@/services/count/serviceChange";
import { useCountFlowStore } from "@/stores/countFlowStore";
import { updateServiceChange } from "@/stores/serviceChangeStore";

import { UnavailableScreen } from "../count/UnavailableScreen";
import { OutgoingReview } from "./OutgoingReview";
import { OutgoingSheet } from "./OutgoingSheet";
import { SignedScreen } from "./SignedScreen";
import { TakingsStep } from "./TakingsStep";

/** Count, takings, then review. `SellerCountHost` draws the sheet of the session's own seller. */
function UnsignedSteps({ context }: { context: OpenSessionContext }): ReactElement | null {
  const { account, timeline, span, change, periodKey } = context;
  const { outgoing } = change;
  const draft = useSheetDraft(account.id, periodKey, "outgoing");
  const [resumedCountId] = useState(outgoing?.id);
  const [areTakingsChecked, setAreTakingsChecked] = useState(false);

  if (!outgoing) {
    return isSelling(context) ? null : <OutgoingSheet context={context} onBack={navigateBack} />;
  }

  const reopenCount = (productId?: string): void => {
    const preview = previewOutgoingCount(timeline, span.session, convertToUnbookedCount(outgoing));
    if (draft) restoreDraft(draft, preview, productId);
    if (isSelling(context)) useCountFlowStore.setState({ ending: change.ending });
    void updateServiceChange(change, { outgoing: null, incomingSellerId: null, incoming: null });
  };

  const isResumed = outgoing.id === resumedCountId;
  const goBack = isResumed ? navigateBack : () => reopenCount();
  const hasTakingsStep = isSelling(context) && change.incomingSellerId === null;
  if (hasTakingsStep && !areTakingsChecked) {
    return (
      <TakingsStep context={context} onBack={goBack} onNext={() => setAreTakingsChecked(true)} />
    );
  }
  return (
    <OutgoingReview
      context={context}
      count={outgoing}
      isResumed={isResumed}
      onBack={hasTakingsStep ? () => setAreTakingsChecked(false) : goBack}
      onReopen={reopenCount}
    />
  );
}

/** Ends the section's latest session. Each step follows from the records, so a restart resumes it. */
export function OutgoingFlow({ context }: { context: CountContext }): ReactElement {
  const { t } = useTranslation("handover");
  const { sessions } = context.timeline.ledger;
  const latest = sessions.at(-1);
  const isRelevant = latest?.state === "open" || latest?.sellerId === context.account.id;
  // Fixed on mount, so that the result stays when the next session starts.
  const [sessionId] = useState(isRelevant ? latest?.id : undefined);
  const session = sessions.find(({ id }) => id === sessionId) ?? context.span?.session;

  if (session?.cutOffAt) return <SignedScreen context={context} session={session} />;
  if (hasOpenSession(context)) return <UnsignedSteps context={context} />;
  return <UnavailableScreen reason={t("outgoing.unavailable")} />;
}
