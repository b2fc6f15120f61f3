import { isWriteAgePlausible, type Envelope } from "@fournil/domain";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { convertToDeviceTime, convertToServerTime, useServerStore } from "@/stores/serverStore";
import { promptForTime } from "@/stores/timePromptStore";

import { useServices } from "./useServices";

type DeviceEnvelope = Omit<Envelope, "id">;

/** The user's answers by `recordedAt`, so that a wrong PIN does not repeat the question. */
const confirmedTimes = new Map<string, string>();

async function resolveRecordedAt(recordedAt: string, subject: string): Promise<string | null> {
  if (isWriteAgePlausible({ recordedAt, sentAt: new Date().toISOString() })) return recordedAt;
  const occurredAt =
    confirmedTimes.get(recordedAt) ??
    (await promptForTime(subject, convertToServerTime(recordedAt)));
  if (!occurredAt) return null;
  confirmedTimes.set(recordedAt, occurredAt);
  return convertToDeviceTime(occurredAt);
}

/**
 * Returns the function that builds the device fields of a signed count from the time at which it
 * was finished, on the device's clock. Call it just before each attempt to send. It sends the
 * outbox first, and resolves with null when the user declines to say when the count happened.
 */
export function useBuildEnvelope(): (finishedAt: string) => Promise<DeviceEnvelope | null> {
  const services = useServices();
  const { t } = useTranslation("offline");

  return useCallback(
    async (finishedAt) => {
      const recordedAt = await resolveRecordedAt(finishedAt, t("timePrompt.signedCount"));
      if (!recordedAt) return null;
      const outbox = services.getOutbox();
      await services.link.waitUntilVerified();
      await outbox.drain();
      const seq = await outbox.allocateSeq();
      const { deviceId } = useServerStore.getState();
      return { deviceId, seq, recordedAt, sentAt: new Date().toISOString() };
    },
    [services, t],
  );
}
