import { filterBySession, type TakingsEntry } from "@fournil/domain";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LiveBadge } from "@/components/offline/LiveBadge";
import { PaymentList } from "@/components/takings/PaymentList";
import { EmptyState, Screen } from "@/components/ui";
import { useUnsignedChange } from "@/hooks/count/useUnsignedChange";

import { OpenSessionGate } from "./OpenSessionGate";
import { openTakingsForm } from "./sellerNavigation";

interface TakingsListProps {
  subtitle: string;
  payments: TakingsEntry[];
  pendingIds: ReadonlySet<string>;
}

function TakingsList({ subtitle, payments, pendingIds }: TakingsListProps): ReactElement {
  const { t } = useTranslation("takings");

  return (
    <Screen title={t("title")} subtitle={subtitle} right={<LiveBadge />} testID="seller-takings">
      {payments.length > 0 ? (
        <PaymentList
          payments={payments}
          pendingIds={pendingIds}
          onEdit={({ id }) => openTakingsForm({ paymentId: id })}
        />
      ) : (
        <EmptyState
          icon={Wallet}
          title={t("empty.title")}
          description={t("empty.description")}
          action={{ label: t("list.add"), onPress: () => openTakingsForm() }}
        />
      )}
    </Screen>
  );
}

export function TakingsListScreen(): ReactElement {
  const { t } = useTranslation("takings");
  const unsignedChange = useUnsignedChange();

  if (unsignedChange) {
    const { incomingSellerName, payments } = unsignedChange;
    return (
      <TakingsList
        subtitle={t("draftSubtitle", { name: incomingSellerName })}
        payments={payments}
        pendingIds={new Set(payments.map(({ id }) => id))}
      />
    );
  }

  return (
    <OpenSessionGate title={t("title")}>
      {({ timeline, span, pendingIds }) => (
        <TakingsList
          subtitle={t("subtitle")}
          payments={filterBySession(timeline.ledger.payments, span.session.id)}
          pendingIds={pendingIds}
        />
      )}
    </OpenSessionGate>
  );
}
