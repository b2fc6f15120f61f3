import { ROLES } from "@fournil/domain";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useAccountStore } from "@/stores/accountStore";
import { useServerStore } from "@/stores/serverStore";

import { STACK_SCREEN_OPTIONS } from "./stackOptions";

/** When a guard removes the current screen, the router opens the first one that is still allowed. */
export function RootStack(): ReactElement {
  const role = useAccountStore((state) => state.account?.role);
  const hasUsers = useServerStore((state) => state.server?.hasUsers);

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      {ROLES.map((name) => (
        <Stack.Protected key={name} guard={role === name}>
          <Stack.Screen name={`(${name})/${name}`} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={role !== undefined}>
        <Stack.Screen name="(shared)" />
      </Stack.Protected>
      <Stack.Protected guard={role === undefined && hasUsers === true}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={role === undefined && hasUsers === false}>
        <Stack.Screen name="(auth)/setup" />
      </Stack.Protected>
      <Stack.Screen name="(auth)/connect" />
    </Stack>
  );
}
