import type { ResultChangeCause } from "../constants";
import { DomainError } from "../errors";
import type { LedgerChanges } from "../ledger/changes";
import type { Timeline } from "../ledger/types";
import type { Actor } from "../permissions";
import type { Payment, SessionRecord } from "../schemas";

/** Everything impure that a command needs, handed in by its caller. */
export type CommandContext = {
  actor: Actor;
  /** When the command reached the server. */
  now: string;
  /** When it happened; never after `now`. */
  occurredAt: string;
  deviceId: string | null;
  seq: number | null;
  createId: () => string;
};

export type Decision = {
  changes: LedgerChanges;
  /** Recorded with any change that the command makes to a signed result. */
  cause?: { code: ResultChangeCause; note?: string | null };
};

/** Checks a request against a timeline, and returns the records to write or throws a DomainError. */
export type Command = (timeline: Timeline, context: CommandContext) => Decision;

type Authorship = Pick<Payment, "createdBy" | "createdAt">;
type DeviceStamp = Authorship & Pick<Payment, "occurredAt" | "deviceId" | "seq">;

export function getAuthorship(context: CommandContext): Authorship {
  return { createdBy: context.actor.id, createdAt: context.now };
}

export function getDeviceStamp(context: CommandContext): DeviceStamp {
  const { occurredAt, deviceId, seq } = context;
  return { ...getAuthorship(context), occurredAt, deviceId, seq };
}

export function assertWritable(session: SessionRecord | null): void {
  if (session?.state === "closed") {
    throw new DomainError("session_closed", "Session closed", { sessionId: session.id });
  }
  if (session?.state === "validated") {
    throw new DomainError("session_validated", "Session validated", { sessionId: session.id });
  }
}

export function assertState(session: SessionRecord, expectedState: SessionRecord["state"]): void {
  if (session.state === expectedState) return;
  assertWritable(session);
  throw new DomainError("wrong_state", `Session is ${session.state}, expected ${expectedState}`);
}
