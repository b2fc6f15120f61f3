import { DEFAULT_CURRENCY, DEFAULT_TIME_ZONE, LIMITS, type Shop } from "@fournil/domain";
import { useMemo } from "react";

import { useApiQuery } from "./useApiQuery";

const DEFAULT_SHOP: Shop = {
  settings: {
    businessName: "",
    currency: DEFAULT_CURRENCY,
    timeZone: DEFAULT_TIME_ZONE,
    pinLength: LIMITS.minPinLength,
  },
  staff: [],
};

export interface ShopDetails extends Shop {
  /** Empty for an unknown or null id. */
  getStaffName: (id: string | null | undefined) => string;
}

/** The settings and the staff. Screens behind a role guard render only once these are loaded. */
export function useShop(): ShopDetails {
  const { data: shop = DEFAULT_SHOP } = useApiQuery(
    "getShop",
    {},
    { refetchOnMount: false, retryOnMount: false },
  );
  return useMemo(
    () => ({
      ...shop,
      getStaffName: (id) => shop.staff.find((member) => member.id === id)?.name ?? "",
    }),
    [shop],
  );
}
