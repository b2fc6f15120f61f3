import { filterBySession } from "@fournil/domain";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen, Text } from "@/components/ui";
import { useSectionTimeline } from "@/hooks/api";
import type { OpenSessionContext } from "@/hooks/count/useCountContext";

import { PaymentList } from "../takings/PaymentList";

interface TakingsStepProps {
  context: OpenSessionContext;
  onBack: () => void;
  onNext: () => void;
}

/** The seller checks their takings before signing. The expected amount stays hidden until then. */
export function TakingsStep({ context, onBack, onNext }: TakingsStepProps): ReactElement {
  const { t } = useTranslation("handover");
  const { id: sessionId, section } = context.span.session;
  const { pendingIds } = useSectionTimeline(section);

  function openTakingsForm(params: { paymentId?: string }): void {
    router.navigate({ pathname: "/seller/record-takings", params: { sessionId, ...params } });
  }

  return (
    <Screen
      title={t("takings.title")}
      subtitle={t(`step.${context.change.ending}`, { step: "2" })}
      onBack={onBack}
      footer={
        <>
          <Button
            label={t("takings.add")}
            icon={Plus}
            variant="outline"
            onPress={() => openTakingsForm({})}
          />
          <Button label={t("takings.confirm")} onPress={onNext} />
        </>
      }
    >
      <Text tone="muted">{t("takings.description")}</Text>
      <PaymentList
        payments={filterBySession(context.timeline.ledger.payments, sessionId)}
        pendingIds={pendingIds}
        onEdit={({ id }) => openTakingsForm({ paymentId: id })}
      />
    </Screen>
  );
}
