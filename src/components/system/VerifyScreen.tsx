import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Notice, ProgressBar, Screen } from "@/components/ui";
import { isLinkError, useIsOnline } from "@/hooks/api";
import { useSealVerification, type SealVerification } from "@/hooks/api/useSealVerification";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormat } from "@/hooks/useFormat";

import { VerificationResult } from "./VerificationResult";

export function VerifyScreen(): ReactElement {
  const { t } = useTranslation("system");
  const verification = useSealVerification();

  return (
    <Screen back title={t("verify.title")} footer={<VerificationActions {...verification} />}>
      <VerificationBody {...verification} />
    </Screen>
  );
}

function VerificationBody({ page, isRunning }: SealVerification): ReactElement {
  const { t } = useTranslation("system");
  const { formatQuantity } = useFormat();

  if (!page) {
    return (
      <EmptyState
        icon={Shield}
        tone="accent"
        title={t("verify.introTitle")}
        description={t("verify.intro")}
      />
    );
  }
  if (page.nextCursor === null) return <VerificationResult result={page} />;

  const progressLabel = t("verify.progress", {
    verified: formatQuantity(page.verifiedCount),
    total: formatQuantity(page.totalCount),
  });
  return (
    <EmptyState
      icon={Shield}
      tone="accent"
      title={t(isRunning ? "verify.running" : "verify.interrupted")}
    >
      <ProgressBar value={page.verifiedCount} max={page.totalCount} label={progressLabel} />
    </EmptyState>
  );
}

function getNextAction(page: SealVerification["page"]): "start" | "resume" | "restart" {
  if (!page) return "start";
  return page.nextCursor === null ? "restart" : "resume";
}

function VerificationActions({
  page,
  isRunning,
  error,
  runVerification,
}: SealVerification): ReactElement {
  const { t } = useTranslation("system");
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  return (
    <>
      {error && !isLinkError(error) && <Notice tone="warning">{getErrorMessage(error)}</Notice>}
      <Button
        label={t(isRunning ? "verify.start" : `verify.${getNextAction(page)}`)}
        loading={isRunning}
        disabledReason={isOnline ? undefined : t("verify.offline")}
        onPress={runVerification}
      />
    </>
  );
}
