import { assertAllowed, DomainError, type RouteDefinition } from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { verifyToken, type Credentials } from "../auth/tokens";

declare module "fastify" {
  interface FastifyContextConfig {
    roles?: RouteDefinition["roles"];
  }
  interface FastifyRequest {
    credentials: Credentials | null;
  }
}

/** Checks the token and role before the body is read. A route that declares no roles admits nobody. */
export function registerAuthentication(app: FastifyInstance): void {
  app.decorateRequest("credentials", null);
  app.addHook("onRequest", async (request) => {
    const { roles = [] } = request.routeOptions.config;
    if (roles === "public" || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const credentials = token ? await verifyToken(app.database, token, app.clock.getTime()) : null;
    if (!credentials) throw new DomainError("unauthenticated", "Missing, expired or revoked token");
    const { role } = credentials.actor;
    assertAllowed(roles.includes(role), `Role ${role} may not call this route`);
    request.credentials = credentials;
  });
}
