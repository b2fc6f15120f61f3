import { useCallback, useEffect, useRef, useState } from "react";

import { useServices } from "@/hooks/api/useServices";
import type { ServerLink } from "@/services/link/serverLink";
import { useServerStore, type ServerInfo } from "@/stores/serverStore";

export type SearchState =
  { status: "searching" } | { status: "not_found" } | { status: "found"; server: ServerInfo };

interface ServerSearch {
  state: SearchState;
  /** Tries `addresses`, then the stored address, then the network. */
  searchNetwork: (addresses: string[]) => void;
  /** Tries only `addresses`. */
  testAddresses: (addresses: string[]) => Promise<ServerInfo | null>;
}

/** Prefers the server that this device already knows to any other one. */
async function locateServer(link: ServerLink, addresses: string[]): Promise<ServerInfo | null> {
  const known = useServerStore.getState().server;
  const direct = await link.probeAddresses(known ? [...addresses, known.address] : addresses);
  if (known && direct?.serverId !== known.serverId) {
    const moved = await link.discoverServer(known.serverId);
    if (moved) return moved;
  }
  return direct ?? link.discoverServer();
}

/** Searches once on mount. Only the latest search updates the state. */
export function useServerSearch(): ServerSearch {
  const { link } = useServices();
  const [state, setState] = useState<SearchState>({ status: "searching" });
  const latestSearch = useRef<Promise<ServerInfo | null>>(null);

  const trackSearch = useCallback((search: Promise<ServerInfo | null>) => {
    latestSearch.current = search;
    return search.then((server) => {
      if (latestSearch.current === search)
        setState(server ? { status: "found", server } : { status: "not_found" });
      return server;
    });
  }, []);

  useEffect(() => {
    void trackSearch(locateServer(link, []));
  }, [link, trackSearch]);

  return {
    state,
    searchNetwork(addresses) {
      setState({ status: "searching" });
      void trackSearch(locateServer(link, addresses));
    },
    testAddresses(addresses) {
      setState({ status: "searching" });
      return trackSearch(link.probeAddresses(addresses));
    },
  };
}
