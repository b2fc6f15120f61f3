import { ENTITY_BY_AUDIT_ACTION, sumBy, type AuditEntry, type QuantityLine } from "@fournil/domain";

const SAMPLE_LINE_COUNT = 3;

export type AuditAuthor = { actor?: { id: string }; deviceId: string | null; now: string };

export type AuditChange = Pick<AuditEntry, "action"> &
  Partial<Pick<AuditEntry, "entityId" | "sessionId" | "before" | "after">>;

export function createAuditRow(author: AuditAuthor, change: AuditChange): Omit<AuditEntry, "id"> {
  const { action, entityId = null, sessionId = null, before = null, after = null } = change;
  return {
    userId: author.actor?.id ?? null,
    deviceId: author.deviceId,
    at: author.now,
    action,
    entity: ENTITY_BY_AUDIT_ACTION[action],
    entityId,
    sessionId,
    before,
    after,
  };
}

/** The lines themselves are in append-only tables, so an audit entry keeps only this summary. */
export function summarizeLines(lines: QuantityLine[]): Record<string, unknown> {
  return {
    lineCount: lines.length,
    totalQty: sumBy(lines, (line) => line.qty),
    firstLines: lines.slice(0, SAMPLE_LINE_COUNT),
  };
}
