import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";
import { buildDashboard } from "./dashboard";

export function registerReportRoutes(app: FastifyInstance): void {
  addRoute(app, "getDashboard", ({ query }) => buildDashboard(app, query));
}
