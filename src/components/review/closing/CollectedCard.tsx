import { PAYMENT_METHODS, type CollectedTotals } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Divider, KeyValueRow } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

export function CollectedCard({ totals }: { totals: CollectedTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormat();
  return (
    <Card variant="tinted" testID="collected-card">
      {PAYMENT_METHODS.map((method) => (
        <KeyValueRow
          key={method}
          label={t(`paymentMethods.${method}`)}
          value={formatAmount(totals.collectedByMethod[method])}
        />
      ))}
      <Divider className="my-1" />
      <KeyValueRow label={t("total")} value={formatMoney(totals.collected)} strong />
    </Card>
  );
}
