import type { ReactElement } from "react";

import { SignedInStack } from "@/components/shell/SignedInStack";

export const unstable_settings = { anchor: "(tabs)" };

export default function AdminLayout(): ReactElement {
  return <SignedInStack />;
}
