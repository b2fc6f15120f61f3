import type { ReactElement } from "react";

import { AppShell } from "@/components/shell/AppShell";
import { RootStack } from "@/components/shell/RootStack";
import { ScreenError } from "@/components/ui";
import { RoutePreloader } from "@/providers/routePreloading";

export const ErrorBoundary = ScreenError;

/** Every screen below this layout inherits the boundary. */
export const unstable_settings = { screenErrorBoundary: ScreenError };

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <RootStack />
      <RoutePreloader />
    </AppShell>
  );
}
