import Croissant from "lucide-react-native/icons/croissant";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListWithEditor } from "@/components/admin/ListWithEditor";
import { EmptyState } from "@/components/ui";
import { useProducts } from "@/hooks/api";

import { ProductEditor } from "./ProductEditor";
import { ProductList } from "./ProductList";

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation("products");
  const hasProducts = useProducts().products.length > 0;
  return (
    <ListWithEditor
      list={ProductList}
      editor={ProductEditor}
      editorPathname="/admin/product/[id]"
      placeholder={
        hasProducts && (
          <EmptyState
            icon={Croissant}
            title={t("noSelection.title")}
            description={t("noSelection.hint")}
          />
        )
      }
    />
  );
}
