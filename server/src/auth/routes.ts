import { assertPinLength, LIMITS } from "@fournil/domain";
import { eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { recordChange } from "../db/record-change";
import { users } from "../db/schema";
import { addRoute } from "../http/add-route";
import { getSettings } from "../shop/queries";
import { hashPin, verifyPin } from "./pins";
import { deleteExpiredTokens, issueToken, revokeToken, revokeUserTokens } from "./tokens";

export const SIGN_IN_RATE_LIMIT = {
  config: { rateLimit: { max: LIMITS.signInsPerMinute, timeWindow: "1 minute" } },
};

export function registerAuthRoutes(app: FastifyInstance): void {
  const { database } = app;

  addRoute(
    app,
    "signIn",
    async (request) => {
      const { username, pin } = request.body;
      const actor = await verifyPin(database, { username }, pin, request);
      return database.transaction(async (transaction) => {
        await deleteExpiredTokens(transaction, actor.id, request.now);
        await recordChange(
          transaction,
          { ...request, actor },
          { audit: [{ action: "signed_in", entityId: actor.id }], events: [] },
        );
        return issueToken(transaction, actor, request.now);
      });
    },
    SIGN_IN_RATE_LIMIT,
  );

  addRoute(app, "signOut", async (request) => {
    await database.transaction(async (transaction) => {
      await revokeToken(transaction, request.tokenHash);
      await recordChange(transaction, request, {
        audit: [{ action: "signed_out", entityId: request.actor.id }],
        events: [],
        hasAccessChanged: true,
      });
    });
    return {};
  });

  addRoute(app, "verifyPin", async (request) => {
    await verifyPin(database, request.actor, request.body.pin, request);
    return {};
  });

  addRoute(app, "changePin", async (request) => {
    const { actor, body } = request;
    assertPinLength(body.newPin, (await getSettings(database)).pinLength, "newPin");
    await verifyPin(database, actor, body.pin, request);
    const pinHash = await hashPin(body.newPin);
    await database.transaction(async (transaction) => {
      await transaction.update(users).set({ pinHash }).where(eq(users.id, actor.id));
      await revokeUserTokens(transaction, actor.id, request.tokenHash);
      await recordChange(transaction, request, {
        audit: [{ action: "pin_changed", entityId: actor.id }],
        events: [],
        hasAccessChanged: true,
      });
    });
    return {};
  });
}
