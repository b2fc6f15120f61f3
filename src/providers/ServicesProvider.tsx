import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { ErrorState } from "@/components/ui";
import { ServicesContext } from "@/hooks/api/useServices";
import type { ApiClient } from "@/services/api/apiClient";
import { AppServices } from "@/services/appServices";
import type { AddressSource } from "@/services/link/discovery";

export interface ServicesProviderProps {
  client: ApiClient;
  addressSource: AddressSource;
  children: ReactNode;
}

/** Starts the services, and renders its children once the stored state has been loaded. */
export function ServicesProvider({
  client,
  addressSource,
  children,
}: ServicesProviderProps): ReactElement | null {
  const [services] = useState(() => new AppServices(client, addressSource));
  const [status, setStatus] = useState<"starting" | "started" | "failed">("starting");

  useEffect(() => {
    if (status !== "starting") return;
    services.start().then(
      () => setStatus("started"),
      (error) => {
        console.error(error);
        setStatus("failed");
      },
    );
  }, [services, status]);

  useEffect(() => () => services.stop(), [services]);

  if (status === "starting") return null;
  if (status === "failed") return <ErrorState onRetry={() => setStatus("starting")} />;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
