import { router } from "expo-router";

/** Opens the takings form. It defaults to a new entry of the seller's current session. */
export function openTakingsForm(params: { sessionId?: string; paymentId?: string } = {}): void {
  router.push({ pathname: "/seller/record-takings", params });
}
