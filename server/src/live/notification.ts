import type { ChangeEvent } from "@fournil/domain";

export const NOTIFICATION_CHANNEL = "fournil_changes";

export type Notification = { events: ChangeEvent[]; hasAccessChanged: boolean; createdAt: string };
