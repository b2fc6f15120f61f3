import { DEFAULT_PORT } from "@fournil/domain";
import * as z from "zod";

const configSchema = z.object({
  DATABASE_URL: z.string(
    "Set it to PostgreSQL's address, such as postgres://fournil@localhost/fournil",
  ),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("warn"),
});

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}
