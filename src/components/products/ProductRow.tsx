import type { ProductFields } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Text } from "@/components/ui";

interface ProductRowProps {
  product: ProductFields & { active?: boolean };
  priceText: string;
  /** Shown after the section. */
  warning?: string;
  selected?: boolean;
  onPress?: () => void;
}

export function ProductRow({
  product,
  priceText,
  warning,
  ...rowProps
}: ProductRowProps): ReactElement {
  const { t } = useTranslation(["products", "common"]);
  const { name, section, active = true } = product;
  const sectionLabel = t(`common:sections.${section}`);
  const note = active ? warning : t("inactive");

  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={note ? `${sectionLabel} · ${note}` : sectionLabel}
      subtitleTone={note ? "warning" : "muted"}
      right={
        <Text variant="label" weight="bold" tone={active ? "ink" : "muted"} tabular>
          {priceText}
        </Text>
      }
      testID="product-row"
    />
  );
}
