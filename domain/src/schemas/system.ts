import * as z from "zod";
import { LIMITS } from "../constants";
import * as fields from "./fields";

const MAX_CHAIN_INDEX = 2 ** 31 - 1;

const serverAddressSchema = z.object({
  url: z.string(),
  isLoopback: z.boolean().describe("True when only the server's own computer can reach url"),
  qrSvg: z.string(),
});

const closedSessionSchema = z
  .object({
    id: z.string(),
    sellerId: z.string().nullable(),
    section: fields.sectionSchema.nullable(),
    openedAt: z.string().nullable(),
    closedAt: z.string().nullable(),
  })
  .describe("For a deleted session, a field is null unless the audit log has it");

const sealMismatchSchema = z.object({
  reason: z.enum(["altered", "deleted", "seal_missing", "previous_deleted"]),
  session: closedSessionSchema,
});

const verificationSchema = z.object({
  verifiedCount: z.number().describe("The sessions that match, in this page and those before it"),
  totalCount: z.number(),
  lastVerified: z.object({ seal: z.string(), session: closedSessionSchema }).nullable(),
  mismatch: sealMismatchSchema.nullable(),
  nextCursor: z.number().nullable().describe("Null at the end of the chain or at a mismatch"),
});

const backupSchema = z.object({
  fileName: z.string(),
  createdAt: z.string(),
  sizeBytes: z.number(),
});

const backupFailureSchema = z.object({
  failedAt: z.string(),
  reason: z.enum(["program_missing", "disk_full", "directory_unwritable", "other"]),
});

const backupStatusSchema = z.object({
  items: z.array(backupSchema).describe("Newest first"),
  isRunning: z.boolean(),
  isOverdue: z.boolean().describe("True when the newest backup is over two days old"),
  failure: backupFailureSchema.nullable().describe("Set when the latest attempt failed"),
});

export const systemContracts = {
  getServerAddresses: {
    summary: "List the server's addresses on the shop's network, each with its QR code",
    response: z.object({ items: z.array(serverAddressSchema) }),
  },
  verifySeals: {
    summary: "Check one page of closed sessions against their seals, in closing order",
    query: z.object({
      cursor: z.coerce.number<number>().int().min(0).max(MAX_CHAIN_INDEX).default(0),
      limit: fields.pageSizeSchema.default(LIMITS.pageSize),
    }),
    response: verificationSchema,
  },
  getBackupStatus: { summary: "List the backups", response: backupStatusSchema },
  startBackup: {
    summary: "Start a backup unless one is running; does not wait for it",
    response: fields.emptyResponseSchema,
  },
  downloadBackup: {
    summary: "Download a backup, in pg_dump's custom format",
    params: z.object({ fileName: z.string() }),
    body: z.object({ pin: fields.pinSchema }),
  },
};

export type ServerAddress = z.infer<typeof serverAddressSchema>;
export type ClosedSession = z.infer<typeof closedSessionSchema>;
export type SealMismatch = z.infer<typeof sealMismatchSchema>;
export type Verification = z.infer<typeof verificationSchema>;
export type Backup = z.infer<typeof backupSchema>;
export type BackupFailure = z.infer<typeof backupFailureSchema>;
export type BackupStatus = z.infer<typeof backupStatusSchema>;
