import type { ReactElement } from "react";

import { AdminScreenLayout } from "@/components/admin/AdminScreenLayout";
import { SignedInStack } from "@/components/shell/SignedInStack";

export const unstable_settings = { anchor: "(tabs)" };

export default function AdminLayout(): ReactElement {
  return (
    <SignedInStack
      screenLayout={({ route, children }) => (
        <AdminScreenLayout routeName={route.name}>{children}</AdminScreenLayout>
      )}
    />
  );
}
