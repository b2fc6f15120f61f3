import * as z from "zod";
import { AUDIT_ACTIONS, AUDIT_ENTITIES } from "../audit-actions";
import * as fields from "./fields";

const snapshotSchema = z.record(z.string(), z.unknown()).nullable();

const auditEntrySchema = z.object({
  id: z.number(),
  userId: z.string().nullable().describe("Null for a server command or an unknown username"),
  deviceId: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  entity: z.enum(AUDIT_ENTITIES),
  entityId: z.string().nullable(),
  sessionId: z.string().nullable(),
  at: z.string(),
  before: snapshotSchema,
  after: snapshotSchema,
});

export const auditContracts = {
  listAuditEntries: {
    summary: "List the audit log, newest first",
    query: z.object({
      userId: fields.idSchema.optional(),
      sessionId: fields.idSchema.optional(),
      day: fields.daySchema.optional(),
      entity: z.enum(AUDIT_ENTITIES).optional(),
      cursor: z.coerce.number<number>().int().min(0).optional(),
      limit: fields.pageSizeSchema.default(30),
    }),
    response: z.object({ items: z.array(auditEntrySchema), nextCursor: z.number().nullable() }),
  },
};

export type AuditEntry = z.infer<typeof auditEntrySchema>;
