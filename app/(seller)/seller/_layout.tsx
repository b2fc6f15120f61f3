import type { ReactElement } from "react";

import { SellerCountHost } from "@/components/count/SellerCountHost";
import { SignedInStack } from "@/components/shell/SignedInStack";

export const unstable_settings = { anchor: "(tabs)" };

export default function SellerLayout(): ReactElement {
  return <SignedInStack overlay={<SellerCountHost />} />;
}
