import type { Account, ParsedRouteRequest, RouteName, RouteResponse } from "@fournil/domain";

import type { StandInShop } from "./shop";

export interface CallContext {
  shop: StandInShop;
  token: string;
  /** Throws `unauthenticated` unless `token` is valid. */
  getActor: () => Account;
}

type RouteHandler<Name extends RouteName> = (
  request: ParsedRouteRequest<Name>,
  context: CallContext,
) => RouteResponse<Name>;

export type RouteHandlers = { [Name in RouteName]?: RouteHandler<Name> };
