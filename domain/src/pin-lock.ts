import { addMilliseconds } from "./calendar";
import { LIMITS } from "./constants";
import { DomainError } from "./errors";

export type PinLock = { failedAttempts: number; lockedUntil: string | null };

export const CLEARED_PIN_LOCK: PinLock = { failedAttempts: 0, lockedUntil: null };

/** The end of the lock in force at `now`, or null. */
export function getActiveLockEnd(lock: Pick<PinLock, "lockedUntil">, now: string): string | null {
  return lock.lockedUntil !== null && lock.lockedUntil > now ? lock.lockedUntil : null;
}

export function countWrongPin(lock: PinLock, now: string): PinLock {
  const failedAttempts = lock.failedAttempts + 1;
  if (failedAttempts < LIMITS.pinAttempts) return { failedAttempts, lockedUntil: null };
  return { failedAttempts: 0, lockedUntil: addMilliseconds(now, LIMITS.lockMinutes * 60_000) };
}

export function createPinError(lockedUntil: string | null): DomainError {
  return lockedUntil
    ? new DomainError("locked", `Account locked until ${lockedUntil}`, { lockedUntil })
    : new DomainError("wrong_pin", "Wrong username or PIN");
}

export function assertPinLength(pin: string, pinLength: number, field: string): void {
  if (pin.length < pinLength) {
    throw new DomainError("invalid", `${field} must have at least ${pinLength} digits`, { field });
  }
}
