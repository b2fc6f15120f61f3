import { Stack, useNavigation } from "expo-router";
import { useEffect, useState, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useApiQuery } from "@/hooks/api";
import { useAccountStore } from "@/stores/accountStore";

import { QueryFallback } from "./QueryFallback";
import { STACK_SCREEN_OPTIONS } from "./stackOptions";

interface SignedInStackProps extends Pick<ComponentProps<typeof Stack>, "screenLayout"> {
  /** Rendered above every screen of the stack. */
  overlay?: ReactNode;
}

/** A stack that belongs to one sign-in: another token unmounts it and resets the history. */
export function SignedInStack({ overlay, screenLayout }: SignedInStackProps): ReactElement | null {
  const navigation = useNavigation();
  const token = useAccountStore((state) => state.token);
  const [initialToken] = useState(token);
  const shopQuery = useApiQuery("getShop", {});
  const hasAccountChanged = token !== null && token !== initialToken;

  useEffect(() => {
    if (hasAccountChanged) navigation.reset({ index: 0, routes: [{ name: "index" as never }] });
  }, [hasAccountChanged, navigation]);

  if (token === null || hasAccountChanged) return null;
  if (!shopQuery.data) return <QueryFallback query={shopQuery} />;
  return (
    <View className="flex-1">
      <Stack screenOptions={STACK_SCREEN_OPTIONS} screenLayout={screenLayout} />
      {overlay}
    </View>
  );
}
