import { readFile } from "node:fs/promises";
import { DEFAULT_PORT } from "@fournil/domain";
import * as z from "zod";
import { DEFAULT_BACKUP_DIRECTORY } from "./paths";

const configSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: "Set it to PostgreSQL's address, such as postgres://fournil@localhost/fournil",
    }),
    HOST: z.string().min(1).default("0.0.0.0"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
    BACKUP_DIR: z.string().min(1).default(DEFAULT_BACKUP_DIRECTORY),
    TLS_CERT_FILE: z.string().min(1).optional(),
    TLS_KEY_FILE: z.string().min(1).optional(),
    LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("warn"),
  })
  .refine(
    (config) => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE),
    "Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither",
  );

export type Config = z.infer<typeof configSchema>;
export type TlsCredentials = { cert: Buffer; key: Buffer };

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export async function readTlsCredentials(config: Config): Promise<TlsCredentials | null> {
  if (!config.TLS_CERT_FILE || !config.TLS_KEY_FILE) return null;
  return { cert: await readFile(config.TLS_CERT_FILE), key: await readFile(config.TLS_KEY_FILE) };
}
