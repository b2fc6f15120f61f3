import type * as z from "zod";
import type { CONTRACTS } from "../schemas";
import type { RouteName } from "./routes";

type Contracts = typeof CONTRACTS;
type RequestPart<Name extends RouteName> = keyof Contracts[Name] & ("params" | "query" | "body");

/** What a client sends: the `params`, `query` and `body` that the route has. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.input<Contracts[Name][Part]>;
};

/** The same after validation, with defaults filled in. */
export type ParsedRouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<Contracts[Name][Part]>;
};

export type RouteBody<Name extends RouteName> = Contracts[Name] extends { body: infer Schema }
  ? z.output<Schema>
  : never;

/** `unknown` for a route that answers with a file. */
export type RouteResponse<Name extends RouteName> = Contracts[Name] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : unknown;

/** A body without its PIN and device fields: what decides whether two writes are the same. */
export type WriteContent<Name extends RouteName> = Omit<
  RouteBody<Name>,
  "pin" | "deviceId" | "seq" | "recordedAt" | "sentAt"
>;
