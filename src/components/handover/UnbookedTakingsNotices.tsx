import { sumPayments } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog, Notice } from "@/components/ui";
import { useServerId, useShop } from "@/hooks/api";
import { useAsyncAction } from "@/hooks/count/useAsyncAction";
import type { CountContext } from "@/hooks/count/useCountContext";
import { useQueueDrafts } from "@/hooks/count/useQueueDrafts";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormat } from "@/hooks/useFormat";
import { listDraftPayments } from "@/services/count/serviceChange";
import {
  removeServiceChange,
  useServiceChangeStore,
  type ServiceChange,
} from "@/stores/serviceChangeStore";

import { PaymentList } from "../takings/PaymentList";

interface NoticeProps {
  context: CountContext;
  change: ServiceChange;
}

function OwnTakingsNotice({ context, change }: NoticeProps): ReactElement {
  const { t } = useTranslation("handover");
  const { formatMoney } = useFormat();
  const getErrorMessage = useErrorMessage();
  const queuing = useAsyncAction(useQueueDrafts().queueChangeDrafts);
  const [isOpen, setIsOpen] = useState(false);
  const payments = listDraftPayments(change);
  const session = context.timeline.ledger.sessions.findLast(
    ({ sellerId }) => sellerId === context.account.id,
  );

  return (
    <>
      <Notice tone="warning" onPress={() => setIsOpen(true)}>
        {t("unbooked.own", { amount: formatMoney(sumPayments(payments)) })}
      </Notice>
      <Dialog
        visible={isOpen}
        title={t("unbooked.title")}
        description={t("unbooked.description")}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button
              label={t("unbooked.add")}
              disabledReason={session ? undefined : t("unbooked.noSession")}
              loading={queuing.isPending}
              onPress={() => session && queuing.run(change, session.id)}
            />
            <Button
              label={t("unbooked.discard")}
              variant="outline"
              onPress={() => void removeServiceChange(change)}
            />
          </>
        }
      >
        <PaymentList payments={payments} showTotals={false} />
        {queuing.error !== null && <Notice tone="danger">{getErrorMessage(queuing.error)}</Notice>}
      </Dialog>
    </>
  );
}

/** Draft takings whose change of service was cancelled, or completed on another phone. */
export function UnbookedTakingsNotices({ context }: { context: CountContext }): ReactElement[] {
  const { t } = useTranslation("handover");
  const { getStaffName } = useShop();
  const serverId = useServerId();
  const changes = useServiceChangeStore((state) => state.changes).filter(
    (change) => change.serverId === serverId && change.section === context.account.section,
  );

  return changes
    .filter((change) => change !== context.change && change.payments.length > 0)
    .map((change) =>
      change.incomingSellerId === context.account.id ? (
        <OwnTakingsNotice key={change.periodKey} context={context} change={change} />
      ) : (
        <Notice key={change.periodKey} tone="warning">
          {t("unbooked.colleague", { name: getStaffName(change.incomingSellerId) })}
        </Notice>
      ),
    );
}
