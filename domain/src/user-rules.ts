import type { Role, Section } from "./constants";
import { DomainError } from "./errors";
import type { Account } from "./schemas";

/** A seller must have a section, and no other role has one. */
export function resolveUserSection(
  role: Role,
  section: Section | null | undefined,
): Section | null {
  if (role !== "seller") return null;
  if (!section)
    throw new DomainError("invalid", "section is required for a seller", { field: "section" });
  return section;
}

export function assertUsernameFree(user: Account, allUsers: Account[]): void {
  if (allUsers.some(({ id, username }) => id !== user.id && username === user.username)) {
    throw new DomainError("duplicate", `username "${user.username}" is taken`, {
      field: "username",
    });
  }
}

export function isActiveAdmin(user: Pick<Account, "role" | "active">): boolean {
  return user.role === "admin" && user.active;
}

export function assertUserChangeAllowed(
  before: Account,
  after: Account,
  shop: { allUsers: Account[]; hasOpenSession: boolean },
): void {
  assertUsernameFree(after, shop.allUsers);
  if (shop.hasOpenSession && (!after.active || after.section !== before.section)) {
    throw new DomainError(
      "seller_on_duty",
      "A seller with an open session keeps their role, section and access",
    );
  }
  const otherUsers = shop.allUsers.filter(({ id }) => id !== after.id);
  if (![after, ...otherUsers].some(isActiveAdmin)) {
    throw new DomainError(
      "last_admin",
      "The last active administrator cannot be deactivated or demoted",
    );
  }
}
