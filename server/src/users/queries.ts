import { getActiveLockEnd, requireFound, type StaffMember, type User } from "@fournil/domain";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Queryable } from "../db/connection";
import { definePreparedQuery } from "../db/prepared";
import { users } from "../db/schema";

const staffColumns = {
  id: users.id,
  name: users.name,
  role: users.role,
  section: users.section,
  active: users.active,
};
export const accountColumns = { ...staffColumns, username: users.username };

export function listStaff(database: Queryable): Promise<StaffMember[]> {
  return database.select(staffColumns).from(users).orderBy(users.name);
}

const selectStaffMember = definePreparedQuery("select_staff_member", (database) =>
  database
    .select(staffColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder("userId"))),
);

export async function getStaffMember(database: Queryable, userId: string): Promise<StaffMember> {
  const [member] = await selectStaffMember(database, { userId });
  return requireFound(member, `User ${userId}`);
}

export async function listUsers(database: Queryable, now: string, filter?: SQL): Promise<User[]> {
  const rows = await database
    .select({ ...accountColumns, lockedUntil: users.lockedUntil })
    .from(users)
    .where(filter)
    .orderBy(users.name);
  return rows.map((row) => ({ ...row, lockedUntil: getActiveLockEnd(row, now) }));
}

export async function getUser(database: Queryable, userId: string, now: string): Promise<User> {
  const [user] = await listUsers(database, now, eq(users.id, userId));
  return requireFound(user, `User ${userId}`);
}
