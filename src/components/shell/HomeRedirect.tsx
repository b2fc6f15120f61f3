import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { useOptionalAccount } from "@/hooks/api";
import { useServerStore } from "@/stores/serverStore";

export function HomeRedirect(): ReactElement {
  const account = useOptionalAccount();
  const hasUsers = useServerStore((state) => state.server?.hasUsers);

  if (account) return <Redirect href={`/${account.role}`} />;
  if (hasUsers === undefined) return <Redirect href="/connect" />;
  return <Redirect href={hasUsers ? "/sign-in" : "/setup"} />;
}
