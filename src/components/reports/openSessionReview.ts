import { router } from "expo-router";

export function openSessionReview(sessionId: string): void {
  router.push(`/admin/session/${sessionId}`);
}
