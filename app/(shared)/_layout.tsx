import type { ReactElement } from "react";

import { SignedInStack } from "@/components/shell/SignedInStack";

export default function SharedLayout(): ReactElement {
  return <SignedInStack />;
}
