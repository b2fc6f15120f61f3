import { router } from "expo-router";

/** Goes back, or to the root route when there is no history, as after a deep link or a reload. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
