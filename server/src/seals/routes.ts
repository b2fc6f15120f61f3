import type { FastifyInstance } from "fastify";
import { readSnapshot } from "../db/connection";
import { addRoute } from "../http/add-route";
import { verifySealPage } from "./verification";

export function registerSealRoutes(app: FastifyInstance): void {
  addRoute(app, "verifySeals", ({ query }) =>
    readSnapshot(app.database, (snapshot) => verifySealPage(snapshot, query)),
  );
}
