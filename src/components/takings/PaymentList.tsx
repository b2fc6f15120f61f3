import {
  listCurrentPayments,
  listReplacedPayments,
  PAYMENT_METHODS,
  sumByMethod,
  sumPayments,
  type TakingsEntry,
} from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Divider, KeyValueRow, RowGroup, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

import { PaymentRow } from "./PaymentRow";

interface PaymentListProps<Entry> {
  /** In order of creation, with the replaced entries. */
  payments: Entry[];
  pendingIds?: ReadonlySet<string>;
  /** Pass false on a screen that already shows the totals by method. */
  showTotals?: boolean;
  onEdit?: (payment: Entry) => void;
}

function MethodTotals({ payments }: { payments: TakingsEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormat();
  const amountsByMethod = sumByMethod(payments);

  return (
    <Card variant="tinted">
      {PAYMENT_METHODS.map((method) => (
        <KeyValueRow
          key={method}
          label={t(`paymentMethods.${method}`)}
          value={formatAmount(amountsByMethod[method])}
          testID={`takings-total-${method}`}
        />
      ))}
      <Divider className="my-1" />
      <KeyValueRow
        label={t("total")}
        value={formatMoney(sumPayments(payments))}
        strong
        testID="takings-total"
      />
    </Card>
  );
}

/** The totals by method, then the entries, newest first. */
export function PaymentList<Entry extends TakingsEntry>({
  payments,
  pendingIds,
  showTotals = true,
  onEdit,
}: PaymentListProps<Entry>): ReactElement {
  const { t } = useTranslation("takings");
  const currentPayments = listCurrentPayments(payments).reverse();

  if (payments.length === 0) {
    return (
      <Card variant="tinted">
        <Text variant="label" tone="muted">
          {t("list.empty")}
        </Text>
      </Card>
    );
  }

  return (
    <View className="gap-2.5" testID="payment-list">
      {showTotals && <MethodTotals payments={currentPayments} />}
      <RowGroup>
        {currentPayments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            replacedPayments={listReplacedPayments(payments, payment)}
            isPending={pendingIds?.has(payment.id) ?? false}
            onEdit={onEdit && (() => onEdit(payment))}
          />
        ))}
      </RowGroup>
    </View>
  );
}
