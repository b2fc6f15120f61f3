import {
  computeSellableValue,
  isSessionWritable,
  type SessionView,
  type WriteContent,
} from "@fournil/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { Screen, showToast } from "@/components/ui";
import { useAccount, useQueueWrite } from "@/hooks/api";
import { useOwnSession } from "@/hooks/api/useOwnSession";
import { useSession } from "@/hooks/api/useSessions";
import { useFormat } from "@/hooks/useFormat";

import { TakingsForm } from "./TakingsForm";

interface TakingsScreenProps {
  sessionId: string;
  /** The entry to edit. Without it the screen adds one. */
  paymentId?: string;
}

interface SessionTakingsProps extends TakingsScreenProps {
  loadedSession: SessionView | undefined;
  query: UseQueryResult<unknown>;
}

function SessionTakings({ loadedSession, query, paymentId }: SessionTakingsProps): ReactElement {
  const { t } = useTranslation(["takings", "errors"]);
  const { formatMoney } = useFormat();
  const account = useAccount();
  const queueWrite = useQueueWrite();
  const navigation = useNavigation();
  // A session that ends is reloaded from the server. The form stays mounted meanwhile.
  const [firstSession, setFirstSession] = useState(loadedSession);
  if (loadedSession && !firstSession) setFirstSession(loadedSession);
  const session = loadedSession ?? firstSession;

  if (!session) {
    return (
      <Screen title={t("form.title")} back>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { id, section, state, payments } = session;
  const isWritable = isSessionWritable(state);
  const isLateEntry = isWritable && session.cutOffAt !== null && session.sellerId === account.id;

  async function savePayment(body: WriteContent<"recordPayment">): Promise<void> {
    const write = { route: "recordPayment", params: { id }, body } as const;
    const isFormClosed = (): boolean => !navigation.isFocused();
    const result = await queueWrite({ write, section, awaitResponse: true, isFormClosed });
    showToast(t(`saved.${result}`, { amount: formatMoney(body.amount) }));
  }

  return (
    <TakingsForm
      payments={payments}
      editedPayment={payments.find((payment) => payment.id === paymentId)}
      sellableValue={computeSellableValue(session.lines)}
      disabledReason={isWritable ? undefined : t(`errors:codes.session_${state}`)}
      notice={isLateEntry ? t("form.lateEntry") : undefined}
      onSave={savePayment}
    />
  );
}

function SellerTakings(props: TakingsScreenProps): ReactElement {
  const { session, query } = useOwnSession(props.sessionId);
  return <SessionTakings {...props} loadedSession={session} query={query} />;
}

function AdminTakings(props: TakingsScreenProps): ReactElement {
  const query = useSession(props.sessionId);
  return <SessionTakings {...props} loadedSession={query.data} query={query} />;
}

/** Adds or edits an entry of takings through the outbox, as the seller or an administrator. */
export function TakingsScreen(props: TakingsScreenProps): ReactElement {
  const { role } = useAccount();
  return role === "seller" ? <SellerTakings {...props} /> : <AdminTakings {...props} />;
}
