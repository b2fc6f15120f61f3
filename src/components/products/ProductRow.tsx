import type { ProductFields } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Text } from "@/components/ui";

interface ProductRowProps {
  product: ProductFields & { active?: boolean };
  priceText: string;
  selected?: boolean;
  onPress?: () => void;
}

export function ProductRow({ product, priceText, ...rowProps }: ProductRowProps): ReactElement {
  const { t } = useTranslation(["products", "common"]);
  const { name, section, active = true } = product;
  const sectionLabel = t(`common:sections.${section}`);

  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={active ? sectionLabel : `${sectionLabel} · ${t("inactive")}`}
      subtitleTone={active ? "muted" : "warning"}
      right={
        <Text variant="label" weight="bold" tone={active ? "ink" : "muted"} tabular>
          {priceText}
        </Text>
      }
      testID="product-row"
    />
  );
}
