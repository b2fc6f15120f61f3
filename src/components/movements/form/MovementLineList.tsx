import { sumBy, type QuantityLine } from "@fournil/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardList, SectionHeading } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

import { QuantityRow } from "../QuantityRow";

interface MovementLineListProps {
  lines: QuantityLine[];
  header: ReactNode;
}

export function MovementLineList({ lines, header }: MovementLineListProps): ReactElement {
  const { t } = useTranslation("clerk");
  const { formatQuantity } = useFormat();
  const totalQty = sumBy(lines, ({ qty }) => qty);

  return (
    <CardList
      data={lines}
      keyExtractor={({ productId }) => productId}
      renderItem={({ item }) => <QuantityRow line={item} />}
      header={
        <>
          {header}
          <SectionHeading
            title={t("productCount", { count: lines.length })}
            detail={t("itemCount", { count: totalQty, qty: formatQuantity(totalQty) })}
          />
        </>
      }
    />
  );
}
