import { DomainError, ERROR_CODES } from "@fournil/domain";
import dayjs from "dayjs";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { isInternalServerError, isLinkError } from "@/services/api/apiClient";
import { getServerNow } from "@/stores/serverStore";

import { useProducts } from "./api/useProducts";

const MAX_NAMED_PRODUCTS = 5;

/** Returns the function that describes any error in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation("errors");
  const { productsById } = useProducts();

  return useCallback(
    (error) => {
      if (isLinkError(error)) return t("unreachable");
      if (isInternalServerError(error)) return t("codes.internal");
      if (!(error instanceof DomainError)) return t("unexpected");
      // A newer server can respond with a code that this release cannot translate.
      if (!ERROR_CODES.includes(error.code)) return error.message;

      const { lockedUntil, productIds = [] } = error.details;
      if (lockedUntil) {
        const minutes = dayjs(lockedUntil).diff(getServerNow(), "minute", true);
        return t("lockedFor", { count: Math.max(1, Math.round(minutes)) });
      }

      const message = t(`codes.${error.code}`);
      const allNames = productIds.flatMap((id) => productsById.get(id)?.name ?? []);
      if (allNames.length === 0) return message;
      const names = allNames.slice(0, MAX_NAMED_PRODUCTS).join(", ");
      const count = allNames.length - MAX_NAMED_PRODUCTS;
      return count > 0
        ? t("withMoreProducts", { message, names, count })
        : t("withProducts", { message, names });
    },
    [productsById, t],
  );
}
