import type { Product } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NEW_RECORD_ID, type EditorProps } from "@/components/admin/editor";
import { EditorFallback } from "@/components/admin/EditorFallback";
import { useProducts } from "@/hooks/api";

import { ProductForm } from "./ProductForm";

export function ProductEditor({ id, ...formProps }: EditorProps): ReactElement {
  const { t } = useTranslation("products");
  const { productsById, query } = useProducts();
  const [lastAddedProduct, setLastAddedProduct] = useState<Product>();
  const product = productsById.get(id);

  if (!product && id !== NEW_RECORD_ID) {
    return <EditorFallback title={t("title")} query={query} onBack={formProps.onBack} />;
  }
  return (
    <ProductForm
      key={lastAddedProduct?.id}
      product={product}
      defaultSection={lastAddedProduct?.section}
      onAddAnother={setLastAddedProduct}
      {...formProps}
    />
  );
}
