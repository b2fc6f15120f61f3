import type { Section, SessionState } from "./constants";
import { DomainError } from "./errors";
import type { SessionRecord, StaffMember } from "./schemas";

export type Actor = Pick<StaffMember, "id" | "role" | "section">;

export function assertAllowed(isAllowed: boolean, message: string): asserts isAllowed {
  if (!isAllowed) throw new DomainError("forbidden", message);
}

export function canReadSection(actor: Actor, section: Section): boolean {
  return actor.role !== "seller" || actor.section === section;
}

export function assertSectionAccess(actor: Actor, section: Section): void {
  assertAllowed(canReadSection(actor, section), `The caller is not a seller of section ${section}`);
}

export function canReadSession(actor: Actor, session: Pick<SessionRecord, "sellerId">): boolean {
  return actor.role === "admin" || actor.id === session.sellerId;
}

export function assertSessionAccess(actor: Actor, session: Pick<SessionRecord, "sellerId">): void {
  assertAllowed(canReadSession(actor, session), "The session belongs to another seller");
}

export function canWitness(member: StaffMember): boolean {
  return member.active && member.role !== "seller";
}

export function canHoldSession(member: StaffMember, section: Section): boolean {
  return member.active && member.role === "seller" && member.section === section;
}

/** `sessionState` is null for a line that waits in the current gap. */
export function canCorrectMovement(actor: Actor, sessionState: SessionState | null): boolean {
  if (sessionState === "handed_over") return actor.role === "admin";
  return actor.role !== "seller" && (sessionState === null || sessionState === "open");
}

/** Returns the id of the user whose PIN signs the outgoing count of `session`. */
export function resolveSignerId(
  actor: Actor,
  session: SessionRecord,
  witness: StaffMember | null,
): string {
  if (!witness) {
    assertAllowed(actor.id === session.sellerId, "Another seller's count requires a witnessId");
    return actor.id;
  }
  assertSectionAccess(actor, session.section);
  assertAllowed(canWitness(witness), "witnessId must be an active clerk or administrator");
  return witness.id;
}
