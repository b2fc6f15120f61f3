import { canCancelHandover, findWaitingHandover, type SessionRecord } from "@fournil/domain";
import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  IconButton,
  navigateBack,
  Notice,
  ResultMark,
  Screen,
  Text,
} from "@/components/ui";
import { useAccount, useShop } from "@/hooks/api";
import { useSession } from "@/hooks/api/useSessions";
import type { CountContext } from "@/hooks/count/useCountContext";

import { ExplanationLink } from "../session/ExplanationLink";
import { SessionResult } from "../session/SessionResult";
import { SlipButton } from "../session/SlipButton";
import { useSessionPeriod } from "../session/useSessionPeriod";
import { QueryFallback } from "../shell/QueryFallback";
import { CancelHandoverButton } from "./CancelHandoverButton";

interface SignedScreenProps {
  context: CountContext;
  session: SessionRecord;
}

function SignedResult({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation("handover");
  const { role } = useAccount();
  const query = useSession(sessionId);
  if (!query.data) return <QueryFallback query={query} />;
  const corrections = query.data.disputes.filter(
    (dispute) => dispute.previousSessionId === sessionId,
  );
  const sessionPath = `/${role}/session/${sessionId}`;
  const explanationPath =
    role === "seller" ? `/seller/explanation/${sessionId}` : `${sessionPath}/explanation`;

  return (
    <>
      <SessionResult session={query.data} />
      {corrections.length > 0 && (
        <Notice tone="warning" onPress={() => router.navigate(sessionPath)}>
          {t("signed.corrections", { count: corrections.length })}
        </Notice>
      )}
      <ExplanationLink onPress={() => router.navigate(explanationPath)} />
      <SlipButton session={query.data} />
    </>
  );
}

/** The result of a signed outgoing count. A witness who is not an administrator sees no money. */
export function SignedScreen({ context, session }: SignedScreenProps): ReactElement {
  const { account, timeline } = context;
  const { t } = useTranslation(["handover", "common"]);
  const { getStaffName } = useShop();
  const formatPeriod = useSessionPeriod();
  const witnessId = timeline.ledger.counts.findLast(
    ({ sessionId, kind }) => sessionId === session.id && kind === "outgoing",
  )?.witnessId;
  const isSigner = account.id === session.sellerId && !witnessId;
  const handover = session.state === "open" ? findWaitingHandover(timeline) : undefined;
  const canContinue = handover !== undefined && account.role === "seller";
  const name = getStaffName(session.sellerId);

  const footer = canContinue ? (
    <Button
      label={isSigner ? t("signed.passPhone") : t("signed.continue")}
      onPress={() => router.replace("/seller/check")}
    />
  ) : (
    <Button label={t("common:done")} onPress={navigateBack} />
  );

  return (
    <Screen footer={footer} testID="signed-screen">
      <View className="gap-1 py-2">
        <ResultMark />
        <Text role="heading" variant="title" align="center" className="mt-2">
          {isSigner ? t("signed.ownTitle") : t("signed.title")}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {[name, t(`common:sections.${session.section}`), formatPeriod(session)].join(" · ")}
        </Text>
        {canContinue && (
          <IconButton
            icon={X}
            label={t("common:done")}
            onPress={navigateBack}
            className="absolute right-0 top-0"
          />
        )}
      </View>
      {witnessId ? (
        <Notice>{t("signed.witnessed", { witness: getStaffName(witnessId), name })}</Notice>
      ) : null}
      {(isSigner || account.role === "admin") && <SignedResult sessionId={session.id} />}
      {handover && !canContinue && <Notice>{t("signed.waiting")}</Notice>}
      {handover && !canContinue && canCancelHandover(account, handover) && (
        <CancelHandoverButton handoverId={handover.id} onCancelled={navigateBack} />
      )}
    </Screen>
  );
}
