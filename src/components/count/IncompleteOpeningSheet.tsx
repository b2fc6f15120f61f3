import type { QuantityLine } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { createId, useOutboxActions, useQueueWrite } from "@/hooks/api";
import { useAsyncAction } from "@/hooks/count/useAsyncAction";
import type { CountContext } from "@/hooks/count/useCountContext";
import type { RefusedOpening } from "@/hooks/count/useRefusedOpening";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { closeHostedSheet } from "@/services/count/countNavigation";
import { amendCount } from "@/services/count/serviceChange";

import { MissingLinesSheet } from "./MissingLinesSheet";

interface IncompleteOpeningSheetProps {
  context: CountContext;
  opening: RefusedOpening;
}

/** Completes an offline opening that the server refused, and releases the writes that it blocked. */
export function IncompleteOpeningSheet({
  context,
  opening,
}: IncompleteOpeningSheetProps): ReactElement {
  const { t } = useTranslation("count");
  const getErrorMessage = useErrorMessage();
  const queueWrite = useQueueWrite();
  const { replaceOpening } = useOutboxActions();

  async function resendOpening(lines: QuantityLine[]): Promise<void> {
    const body = { id: createId(), counts: amendCount(opening, lines).counts };
    await queueWrite({
      section: context.timeline.ledger.section,
      recordedAt: opening.finishedAt,
      awaitResponse: true,
      write: { route: "openSession", body },
    });
    await replaceOpening(opening.id, body.id);
    closeHostedSheet();
    showToast(t("opening.opened"));
  }
  const resending = useAsyncAction(resendOpening, (error) =>
    showToast(getErrorMessage(error), "error"),
  );

  return (
    <MissingLinesSheet
      context={context}
      count={opening}
      productIds={opening.productIds}
      onFinish={resending.run}
    />
  );
}
