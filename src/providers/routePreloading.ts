import { DEFAULT_CURRENCY, DEFAULT_TIME_ZONE, formatMoney, getShopTime } from "@fournil/domain";
import { usePathname, type ExpoRoot } from "expo-router";
import { createContext, useContext, useEffect, type ComponentProps } from "react";

import { getLanguage } from "@/locales";

export type Routes = ComponentProps<typeof ExpoRoot>["context"];

export const RoutesContext = createContext<Routes | null>(null);

const FIRST_ROUTE_PATTERN = /^\.\/(_layout|index|\(auth\)\/sign-in)\./;
const PRELOAD_DELAY_MS = 500;
const PRELOAD_RETRY_DELAY_MS = 5_000;

async function loadRoutes(routes: Routes, keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => routes(key)));
}

/** A browser loads Intl's data on first use, which would otherwise delay the home screen. */
function loadLocaleData(): void {
  formatMoney(0, DEFAULT_CURRENCY, getLanguage());
  getShopTime(0, DEFAULT_TIME_ZONE);
}

/** Fetches the first screen's routes in parallel. The router would fetch them one by one. */
export function loadFirstRoutes(routes: Routes): Promise<void> {
  const keys = routes.keys().filter((key) => FIRST_ROUTE_PATTERN.test(key));
  return loadRoutes(routes, keys);
}

/**
 * On the web each route is a separate file. This fetches them all after the first screen, so that
 * an open tab reaches every screen with the link down. A phone's bundle already contains them.
 */
export function RoutePreloader(): null {
  const routes = useContext(RoutesContext);
  const isRedirecting = usePathname() === "/";

  useEffect(() => {
    if (process.env.EXPO_OS !== "web" || !routes || isRedirecting) return;
    const preloadRoutes = (): void => {
      loadLocaleData();
      loadRoutes(routes, routes.keys()).catch(() => {
        timer = setTimeout(preloadRoutes, PRELOAD_RETRY_DELAY_MS);
      });
    };
    let timer = setTimeout(preloadRoutes, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRedirecting, routes]);

  return null;
}
