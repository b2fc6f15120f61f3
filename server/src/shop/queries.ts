import { requireFound, type Settings } from "@fournil/domain";
import { sql } from "drizzle-orm";
import type { Queryable } from "../db/connection";
import { definePreparedQuery } from "../db/prepared";
import { serverIdentity, settings } from "../db/schema";

const selectSettings = definePreparedQuery("select_settings", (database) => {
  const { businessName, currency, timeZone, pinLength } = settings;
  return database.select({ businessName, currency, timeZone, pinLength }).from(settings);
});

export async function getSettings(database: Queryable): Promise<Settings> {
  const [row] = await selectSettings(database);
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
