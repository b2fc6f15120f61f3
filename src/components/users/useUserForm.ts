import { LIMITS, type User } from "@fournil/domain";
import { CONTRACTS } from "@fournil/domain/schemas";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useShop } from "@/hooks/api";
import { useZodForm } from "@/hooks/useZodForm";

const userFieldsSchema = CONTRACTS.createUser.body.omit({ id: true, adminPin: true });

/** For an existing user, an empty `pin` keeps the current one. */
export type UserFormValues = z.infer<typeof userFieldsSchema>;

/** Describes the PIN lengths that the shop's settings allow, such as "4 to 6 digits". */
export function usePinLengthText(): string {
  const { t } = useTranslation("users");
  const min = String(useShop().settings.pinLength);
  const max = String(LIMITS.maxPinLength);
  return min === max ? t("pin.exactLength", { max }) : t("pin.lengthRange", { min, max });
}

export function useUserForm(
  user: User | undefined,
): UseFormReturn<UserFormValues, unknown, UserFormValues> {
  const { t } = useTranslation(["users", "errors"]);
  const { pinLength } = useShop().settings;
  const pinLengthText = usePinLengthText();

  function isPinValid(pin: string): boolean {
    if (user && pin === "") return true;
    return userFieldsSchema.shape.pin.min(pinLength).safeParse(pin).success;
  }

  const schema = userFieldsSchema
    .extend({ pin: z.string().refine(isPinValid, t("pin.invalid", { length: pinLengthText })) })
    .refine(({ role, section }) => role !== "seller" || Boolean(section), {
      path: ["section"],
      error: t("errors:fields.choose"),
    });

  return useZodForm(schema, {
    defaultValues: {
      name: user?.name ?? "",
      username: user?.username ?? "",
      role: user?.role ?? "seller",
      section: user?.section ?? null,
      pin: "",
    },
  });
}
