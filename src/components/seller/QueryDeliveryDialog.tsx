import type { Section, WriteContent } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { useQueueWrite } from "@/hooks/api";

import { DeliveryQueryForm, type QueriedDelivery } from "./DeliveryQueryForm";

export interface Delivery extends QueriedDelivery {
  lineId: string;
}

interface QueryDeliveryDialogProps {
  delivery: Delivery;
  section: Section;
  onClose: () => void;
}

/** Queries a delivery of the open session through the outbox. */
export function QueryDeliveryDialog({
  delivery,
  section,
  onClose,
}: QueryDeliveryDialogProps): ReactElement {
  const { t } = useTranslation("seller");
  const queueWrite = useQueueWrite();

  async function sendQuery(body: WriteContent<"queryDelivery">): Promise<void> {
    const write = { route: "queryDelivery", params: { id: delivery.lineId }, body } as const;
    const result = await queueWrite({ write, section, awaitResponse: true });
    showToast(t(`query.saved.${result}`));
  }

  return <DeliveryQueryForm delivery={delivery} onSubmit={sendQuery} onClose={onClose} />;
}
