import {
  assertAllowed,
  DomainError,
  ROUTES,
  type ParsedRouteRequest,
  type RouteDefinition,
  type RouteName,
  type RouteResponse,
} from "@fournil/domain";
import { CONTRACTS, type Contract } from "@fournil/domain/schemas";

import { accountHandlers } from "./account-handlers";
import { readHandlers } from "./read-handlers";
import type { CallContext, RouteHandlers } from "./route-handlers";
import type { StandInShop } from "./shop";
import { writeHandlers } from "./write-handlers";

const HANDLERS: RouteHandlers = { ...accountHandlers, ...readHandlers, ...writeHandlers };

export function createUnsupportedError(name: RouteName): DomainError {
  // The app shows the message of a code that it does not know, which names the missing route.
  const code = "not_in_stand_in" as DomainError["code"];
  const { method, path } = ROUTES[name];
  return new DomainError(code, `The stand-in has no ${method} ${path}. Use "npm run dev".`);
}

function parseRequest<Name extends RouteName>(
  name: Name,
  request: Record<string, unknown>,
): ParsedRouteRequest<Name> {
  const contract: Contract = CONTRACTS[name];
  const parts = (["params", "query", "body"] as const).map((part) => {
    const result = contract[part]?.safeParse(request[part]);
    if (result?.error) throw new DomainError("invalid", `${part}: ${result.error.message}`);
    return [part, result?.data];
  });
  return Object.fromEntries(parts);
}

/** Handles one call as the server does: the token, then the role, then the schema, then the rules. */
export function handleRequest<Name extends RouteName>(
  shop: StandInShop,
  token: string,
  name: Name,
  request: Record<string, unknown>,
): RouteResponse<Name> {
  const getActor: CallContext["getActor"] = () => {
    const account = shop.accountsByToken.get(token);
    if (!account) throw new DomainError("unauthenticated", "The token is missing or revoked");
    return account;
  };
  const { roles }: RouteDefinition = ROUTES[name];
  if (roles !== "public")
    assertAllowed(roles.includes(getActor().role), `${name} requires one of: ${roles.join(", ")}`);

  const handler = HANDLERS[name];
  if (!handler) throw createUnsupportedError(name);
  return handler(parseRequest(name, request), { shop, token, getActor });
}
