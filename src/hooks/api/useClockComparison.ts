import { findClockSkew, type ClockSkew } from "@fournil/domain";
import { useEffect, useState } from "react";

import { useServerStore } from "@/stores/serverStore";

const TICK_INTERVAL_MS = 10_000;

interface ClockComparison {
  deviceTime: string;
  serverTime: string;
  /** Null while the two clocks agree. */
  skew: ClockSkew | null;
}

export function useClockComparison(): ClockComparison {
  const offsetMs = useServerStore((state) => state.server?.clockOffsetMs ?? 0);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return {
    deviceTime: new Date(deviceTimeMs).toISOString(),
    serverTime: new Date(deviceTimeMs + offsetMs).toISOString(),
    skew: findClockSkew(offsetMs),
  };
}
