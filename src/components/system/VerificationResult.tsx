import { formatShortSeal, type Verification } from "@fournil/domain";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, Notice, ResultMark, RowGroup, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

import { ClosedSessionRow } from "./ClosedSessionRow";

export function VerificationResult({ result }: { result: Verification }): ReactElement {
  const { t } = useTranslation("system");
  const { formatQuantity } = useFormat();
  const { mismatch, lastVerified, verifiedCount: count } = result;

  if (mismatch) {
    return (
      <>
        <ResultHeading isIntact={false} title={t(`verify.mismatches.${mismatch.reason}`)} />
        <RowGroup>
          <ClosedSessionRow session={mismatch.session} />
        </RowGroup>
        <Text variant="label" tone="muted">
          {t("verify.mismatchHint")}
        </Text>
        <Notice tone="danger" lead={t("verify.adviceLead")}>
          {t("verify.advice")}
        </Notice>
      </>
    );
  }
  if (!lastVerified) {
    return <EmptyState title={t("verify.emptyTitle")} description={t("verify.emptyHint")} />;
  }
  return (
    <>
      <ResultHeading isIntact title={t("verify.intact", { count, total: formatQuantity(count) })} />
      <RowGroup>
        <View className="items-center gap-1 p-card">
          <Text variant="label" tone="muted">
            {t("verify.latestSeal")}
          </Text>
          <Text variant="title" tabular selectable>
            {formatShortSeal(lastVerified.seal)}
          </Text>
        </View>
        <ClosedSessionRow session={lastVerified.session} />
      </RowGroup>
      <Notice lead={t("verify.sealLead")}>{t("verify.sealHint")}</Notice>
    </>
  );
}

function ResultHeading({ isIntact, title }: { isIntact: boolean; title: string }): ReactElement {
  return (
    <View role="alert" aria-live="polite" className="gap-3 py-card">
      <ResultMark icon={isIntact ? ShieldCheck : ShieldAlert} tone={isIntact ? "good" : "danger"} />
      <Text variant="title" align="center">
        {title}
      </Text>
    </View>
  );
}
