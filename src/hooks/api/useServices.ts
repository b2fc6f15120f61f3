import { createContext, useContext } from "react";

import type { ShopApi } from "@/services/api/shopApi";
import type { AppServices } from "@/services/appServices";

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesProvider ancestor");
  return services;
}

/** For uploads, downloads and one-off reads. Nothing is cached or refetched. */
export function useApi(): ShopApi {
  return useServices().api;
}
