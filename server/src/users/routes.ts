import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";
import { getUser, listUsers } from "./queries";
import { createUser, unlockUser, updateUser } from "./writes";

export function registerUserRoutes(app: FastifyInstance): void {
  const { database } = app;

  addRoute(app, "listUsers", async ({ now }) => ({ items: await listUsers(database, now) }));

  addRoute(app, "createUser", async (request) => {
    await createUser(database, request);
    return getUser(database, request.body.id, request.now);
  });

  addRoute(app, "updateUser", async (request) => {
    await updateUser(database, request);
    return getUser(database, request.params.id, request.now);
  });

  addRoute(app, "unlockUser", async (request) => {
    await unlockUser(database, request);
    return getUser(database, request.params.id, request.now);
  });
}
