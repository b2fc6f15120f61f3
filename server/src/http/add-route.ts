import {
  DEVICE_ID_HEADER,
  ROUTES,
  type ParsedRouteRequest,
  type RouteName,
  type RouteResponse,
} from "@fournil/domain";
import { CONTRACTS, deviceIdSchema, errorBodySchema, type Contract } from "@fournil/domain/schemas";
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from "fastify";
import type { Credentials } from "../auth/tokens";

/** When a request arrived and from which device. */
export type Origin = { deviceId: string | null; now: string };

/** The origin of an authenticated request, with its user as `actor`. */
export type Caller = Origin & Credentials;

export type ApiRequest<Name extends RouteName> = ParsedRouteRequest<Name> &
  ((typeof ROUTES)[Name]["roles"] extends "public" ? Origin : Caller) & { routeName: Name };

type Handler<Name extends RouteName> = (
  request: ApiRequest<Name>,
  reply: FastifyReply,
) => Promise<RouteResponse<Name>>;

function buildSchema(name: RouteName): FastifySchema {
  const { summary, params, query, body, response }: Contract = CONTRACTS[name];
  const { roles } = ROUTES[name];
  return {
    operationId: name,
    summary,
    description: roles === "public" ? "Roles: anyone" : `Roles: ${roles.join(", ")}`,
    security: roles === "public" ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response && { 200: response }), "4xx": errorBodySchema },
  };
}

function findDeviceId(request: FastifyRequest): string | null {
  const { deviceId = request.headers[DEVICE_ID_HEADER] } = request.body as { deviceId?: string };
  return deviceId === undefined ? null : (deviceIdSchema.safeParse(deviceId).data ?? null);
}

/** Serves the route `name`, whose method, path, roles and schemas are declared in the domain. */
export function addRoute<Name extends RouteName>(
  app: FastifyInstance,
  name: Name,
  handler: Handler<Name>,
  options: RouteShorthandOptions = {},
): void {
  const { method, path, roles } = ROUTES[name];
  app.route({
    ...options,
    method,
    url: path,
    config: { ...options.config, roles },
    schema: { ...buildSchema(name), ...options.schema },
    preValidation: (request, _reply, done) => {
      request.body ??= {};
      done();
    },
    handler: (request, reply) => {
      const { params, query, body, credentials } = request;
      const origin: Origin = { deviceId: findDeviceId(request), now: app.clock.getTime() };
      // The schema has validated the parts, and the authentication hook has set the credentials.
      const apiRequest = { routeName: name, params, query, body, ...origin, ...credentials };
      return handler(apiRequest as unknown as ApiRequest<Name>, reply);
    },
  });
}
