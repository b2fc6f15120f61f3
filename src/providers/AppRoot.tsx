import { ExpoRoot } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";

import { initializeI18n } from "@/locales";
import { loadFonts } from "@/theme";

import { loadFirstRoutes, RoutesContext, type Routes } from "./routePreloading";
import { ServicesProvider, type ServicesProviderProps } from "./ServicesProvider";

interface AppRootProps extends Omit<ServicesProviderProps, "children"> {
  routes: Routes;
}

export function AppRoot({ routes, ...serviceProps }: AppRootProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadFonts();
    void Promise.allSettled([initializeI18n(), loadFirstRoutes(routes)]).then(() =>
      setIsLoaded(true),
    );
  }, [routes]);

  return (
    <ServicesProvider {...serviceProps}>
      <RoutesContext value={routes}>{isLoaded && <ExpoRoot context={routes} />}</RoutesContext>
    </ServicesProvider>
  );
}
