import {
  assertAllowed,
  canHoldSession,
  resolveSignerId,
  type RouteBody,
  type Section,
  type SessionRecord,
} from "@fournil/domain";
import { summarizeLines, type AuditChange } from "../audit/entries";
import { verifyPin } from "../auth/pins";
import type { Database, Queryable } from "../db/connection";
import type { Caller } from "../http/add-route";
import { getStaffMember } from "../users/queries";

type SignedCountRequest = Caller & { body: RouteBody<"endSession"> };

/** Checks that the caller may submit the outgoing count, and the PIN of the seller or witness. */
export async function verifyOutgoingSignature(
  database: Database,
  request: SignedCountRequest,
  session: SessionRecord,
): Promise<void> {
  const { witnessId, pin } = request.body;
  const witness = witnessId ? await getStaffMember(database, witnessId) : null;
  await verifyPin(database, { id: resolveSignerId(request.actor, session, witness) }, pin, request);
}

export function describeOutgoingCount(
  { body }: SignedCountRequest,
  session: SessionRecord,
): Omit<AuditChange, "action"> {
  const { section, sellerId } = session;
  return {
    entityId: body.id,
    sessionId: session.id,
    after: { section, sellerId, witnessId: body.witnessId, ...summarizeLines(body.counts) },
  };
}

/** Run under the section's lock, this also excludes a concurrent deactivation or change of role. */
export async function assertEligibleSeller(
  database: Queryable,
  sellerId: string,
  section: Section,
): Promise<void> {
  const seller = await getStaffMember(database, sellerId);
  assertAllowed(
    canHoldSession(seller, section),
    `User ${sellerId} is not an active seller of section ${section}`,
  );
}
