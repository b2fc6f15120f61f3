import { sumPayments } from "@fournil/domain";
import { router } from "expo-router";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, Figure, Notice, Screen, Text } from "@/components/ui";
import { useIsOnline, useShop } from "@/hooks/api";
import { getOutgoingPath, hasOpenSession, useCountContext } from "@/hooks/count/useCountContext";
import { useUnsignedChange } from "@/hooks/count/useUnsignedChange";
import { useFormat } from "@/hooks/useFormat";
import { startHandoverCheck } from "@/services/count/countNavigation";
import { findSignedHandover } from "@/services/count/serviceChange";

import { LiveBadge } from "../offline/LiveBadge";
import { PaymentList } from "../takings/PaymentList";

/** The home screen of a seller who has taken the shelf and has yet to sign for it. */
export function UnsignedChangeHome(): ReactElement | null {
  const { t } = useTranslation(["handover", "common"]);
  const { context } = useCountContext();
  const unsignedChange = useUnsignedChange();
  const isOnline = useIsOnline();
  const { getStaffName } = useShop();
  const { formatAmount, formatTime, currencyLabel } = useFormat();
  if (!context || !hasOpenSession(context) || !unsignedChange) return null;

  const { timeline, change } = context;
  const { incomingSellerName: name, payments, startedAt } = unsignedChange;
  const outgoingName = getStaffName(change.outgoingSellerId);
  const signature = findSignedHandover(timeline, change)
    ? { label: t("unsigned.signNow", { name }), path: "/seller/check" }
    : { label: t("unsigned.signFirst", { name: outgoingName }), path: getOutgoingPath(context) };

  return (
    <Screen
      title={t("unsigned.greeting", { name })}
      subtitle={t("unsigned.subtitle", {
        section: t(`common:sections.${change.section}`),
        time: formatTime(startedAt),
      })}
      right={<LiveBadge />}
    >
      <Card variant="solid" tone="accent">
        <Text variant="label" tone="inverse">
          {t("unsigned.takings")}
        </Text>
        <Figure
          value={formatAmount(sumPayments(payments))}
          size="lg"
          tone="inverse"
          testID="draft-takings-total"
        />
        <Text variant="label" tone="inverse">
          {t("unsigned.takingsCaption", { currency: currencyLabel })}
        </Text>
      </Card>
      <Notice tone="warning" lead={t("unsigned.lead")}>
        {isOnline ? t("unsigned.online") : t("unsigned.offline")}
      </Notice>
      {isOnline ? (
        <Button
          label={signature.label}
          icon={PenLine}
          variant="dark"
          onPress={() => router.navigate(signature.path)}
        />
      ) : (
        <Button label={t("unsigned.seeCount")} variant="outline" onPress={startHandoverCheck} />
      )}
      {!isOnline && (
        <Notice tone="neutral" icon={NotebookPen}>
          {t("unsigned.secondChange")}
        </Notice>
      )}
      <PaymentList
        payments={payments}
        showTotals={false}
        onEdit={({ id }) =>
          router.navigate({ pathname: "/seller/record-takings", params: { paymentId: id } })
        }
      />
    </Screen>
  );
}
