import { addMilliseconds, MILLISECONDS_PER_DAY } from "./calendar";
import { LIMITS } from "./constants";
import { DomainError } from "./errors";

type DeviceTimes = { recordedAt: string; sentAt: string };

function getWriteAge({ recordedAt, sentAt }: DeviceTimes): number {
  return Date.parse(sentAt) - Date.parse(recordedAt);
}

/** False when the device's clock probably jumped, so that its user must say when it happened. */
export function isWriteAgePlausible(times: DeviceTimes): boolean {
  const age = getWriteAge(times);
  return age >= 0 && age <= MILLISECONDS_PER_DAY;
}

/** A device's clock is trusted for the age of a write and never for its date. */
export function computeOccurredAt(times: DeviceTimes, serverTime: string): string {
  const age = getWriteAge(times);
  if (age > LIMITS.writeAgeDays * MILLISECONDS_PER_DAY) {
    throw new DomainError(
      "invalid",
      `recordedAt is over ${LIMITS.writeAgeDays} days before sentAt`,
    );
  }
  return addMilliseconds(serverTime, -Math.max(0, age));
}
