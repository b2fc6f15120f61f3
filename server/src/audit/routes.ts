import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";
import { listAuditEntries } from "./queries";

export function registerAuditRoutes(app: FastifyInstance): void {
  addRoute(app, "listAuditEntries", ({ query }) => listAuditEntries(app.database, query));
}
