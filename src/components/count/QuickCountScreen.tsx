import { useLocalSearchParams } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/components/ui";
import { hasOpenSession, isSelling } from "@/hooks/count/useCountContext";
import { useHostedSheet } from "@/hooks/count/useHostedSheet";

import { CountGate } from "./CountGate";
import { QuickCountSheet } from "./QuickCountSheet";
import { UnavailableScreen } from "./UnavailableScreen";

/** The route beneath the quick count of every product, which `SellerCountHost` draws. */
export function QuickCountScreen(): ReactElement {
  const { t } = useTranslation("count");
  useHostedSheet("quick");
  return (
    <CountGate>
      {(context) => !isSelling(context) && <UnavailableScreen reason={t("quick.unavailable")} />}
    </CountGate>
  );
}

/** A quick count of the products in the route's comma-separated `productIds`. */
export function ProductCountScreen(): ReactElement {
  const { t } = useTranslation("count");
  const params = useLocalSearchParams<{ productIds?: string }>();
  const productIds = useMemo(() => params.productIds?.split(","), [params.productIds]);
  return (
    <CountGate>
      {(context) =>
        hasOpenSession(context) && isSelling(context) ? (
          <QuickCountSheet context={context} productIds={productIds} onClose={navigateBack} />
        ) : (
          <UnavailableScreen reason={t("quick.unavailable")} />
        )
      }
    </CountGate>
  );
}
