import { router } from "expo-router";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, navigateBack, Notice } from "@/components/ui";
import { useIsOnline, useShop } from "@/hooks/api";
import { isSelling, type OpenSessionContext } from "@/hooks/count/useCountContext";
import type { FinishedCount } from "@/stores/serviceChangeStore";

import { OutgoingSignatureDialog } from "./OutgoingSignatureDialog";

interface OutgoingActionsProps {
  context: OpenSessionContext;
  count: FinishedCount;
  /** The seller of a count that was finished earlier may have left since. */
  isResumed: boolean;
  onRefusal: (error: unknown) => void;
}

function OfflineActions({ context }: { context: OpenSessionContext }): ReactElement {
  const { t } = useTranslation("handover");
  const { account, change } = context;
  const awaitsCheck = account.role === "seller" && change.ending === "handover" && !change.incoming;
  return (
    <>
      <Notice tone="warning" icon={WifiOff}>
        {t("offline.notice")}
      </Notice>
      {awaitsCheck && (
        <Button
          label={isSelling(context) ? t("signed.passPhone") : t("signed.continue")}
          onPress={() => router.replace("/seller/check")}
        />
      )}
      <Button
        label={change.incoming ? t("offline.startServing") : t("offline.signLater")}
        variant={awaitsCheck ? "ghost" : "primary"}
        size={awaitsCheck ? "sm" : "md"}
        onPress={navigateBack}
      />
    </>
  );
}

/** The footer of the outgoing review: signing, or what to do until the server is back. */
export function OutgoingActions({
  context,
  count,
  isResumed,
  onRefusal,
}: OutgoingActionsProps): ReactElement {
  const { t } = useTranslation("handover");
  const isOnline = useIsOnline();
  const name = useShop().getStaffName(context.span.session.sellerId);
  const [signer, setSigner] = useState<"seller" | "witness" | null>(null);
  const isOwnSession = isSelling(context);

  return (
    <>
      {!isOnline && <OfflineActions context={context} />}
      {isOnline && (
        <Button
          label={isOwnSession ? t("sign.own") : t("sign.byWitness")}
          onPress={() => setSigner(isOwnSession ? "seller" : "witness")}
        />
      )}
      {isOnline && isOwnSession && isResumed && (
        <Button
          label={t("sign.sellerLeft", { name })}
          variant="ghost"
          size="sm"
          onPress={() => setSigner("witness")}
        />
      )}
      {signer && (
        <OutgoingSignatureDialog
          context={context}
          count={count}
          isWitnessed={signer === "witness"}
          onRefusal={onRefusal}
          onClose={() => setSigner(null)}
        />
      )}
    </>
  );
}
