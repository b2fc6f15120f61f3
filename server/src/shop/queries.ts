import { requireFound, type Settings } from "@fournil/domain";
import { sql } from "drizzle-orm";
import type { Queryable } from "../db/connection";
import { serverIdentity, settings } from "../db/schema";

export async function getSettings(database: Queryable): Promise<Settings> {
  const { businessName, currency, timeZone, pinLength } = settings;
  const [row] = await database
    .select({ businessName, currency, timeZone, pinLength })
    .from(settings);
  return requireFound(row, "Settings");
}

/** `businessName` is null until first-run setup. */
export async function getIdentity(
  database: Queryable,
): Promise<{ serverId: string; businessName: string | null }> {
  const [row] = await database
    .select({ serverId: serverIdentity.id, businessName: settings.businessName })
    .from(serverIdentity)
    .leftJoin(settings, sql`true`);
  return requireFound(row, "Server identity");
}
