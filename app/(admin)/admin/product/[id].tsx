import type { ReactElement } from "react";

import { EditorRoute } from "@/components/admin/EditorRoute";
import { ProductEditor } from "@/components/products/ProductEditor";

export default function ProductRoute(): ReactElement {
  return <EditorRoute editor={ProductEditor} />;
}
