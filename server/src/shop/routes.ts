import { randomUUID } from "node:crypto";
import { DomainError, LIMITS, SECTIONS, type Account } from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { hashPin } from "../auth/pins";
import { SIGN_IN_RATE_LIMIT } from "../auth/routes";
import { issueToken } from "../auth/tokens";
import { recordChange } from "../db/record-change";
import { products, settings, users } from "../db/schema";
import { addRoute } from "../http/add-route";
import { lockSections } from "../ledger/section-lock";
import { listStaff } from "../users/queries";
import { getIdentity, getSettings } from "./queries";

export function registerShopRoutes(app: FastifyInstance): void {
  const { database } = app;

  addRoute(app, "getStatus", async ({ now }) => {
    const identity = await getIdentity(database);
    return { ...identity, hasUsers: identity.businessName !== null, time: now };
  });

  addRoute(
    app,
    "setUpShop",
    (request) =>
      database.transaction(async (transaction) => {
        const { admin, ...shop } = request.body;
        const after = { ...shop, pinLength: LIMITS.minPinLength };
        const { rowCount } = await transaction.insert(settings).values(after).onConflictDoNothing();
        if (rowCount === 0) throw new DomainError("already_set_up", "The shop is already set up");

        const { name, username, pin } = admin;
        const actor: Account = {
          id: randomUUID(),
          name,
          username,
          role: "admin",
          section: null,
          active: true,
        };
        await transaction.insert(users).values({ ...actor, pinHash: await hashPin(pin) });
        await recordChange(
          transaction,
          { ...request, actor },
          {
            audit: [
              { action: "shop_set_up", after },
              { action: "user_created", entityId: actor.id, after: actor },
            ],
            events: [],
          },
        );
        return issueToken(transaction, actor, request.now);
      }),
    SIGN_IN_RATE_LIMIT,
  );

  addRoute(app, "getShop", async () => ({
    settings: await getSettings(database),
    staff: await listStaff(database),
  }));

  addRoute(app, "updateSettings", (request) =>
    database.transaction(async (transaction) => {
      // Product writes hold the same locks, so none can slip in behind the currency check.
      await lockSections(transaction, SECTIONS);
      const before = await getSettings(transaction);
      const after = { ...before, ...request.body };
      if (after.currency !== before.currency && (await transaction.$count(products)) > 0) {
        throw new DomainError("currency_locked", "currency cannot change once a product exists", {
          field: "currency",
        });
      }
      await transaction.update(settings).set(after);
      await recordChange(transaction, request, {
        audit: [{ action: "settings_updated", before, after }],
        events: [{ topic: "shop" }],
      });
      return after;
    }),
  );
}
